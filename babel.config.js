// react-native-dotenv also inlines `process.env.X` for every key of .env,
// ignoring `allowlist`. .env holds server secrets, so the plugin runs on the
// two phone entry points only.
const dotenvPlugin = [
  'module:react-native-dotenv',
  { allowlist: ['API_URL', 'PRIVACY_POLICY_URL'], quiet: true },
];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@domain': './domain' } }],
    'react-native-worklets/plugin',
  ],
  overrides: [
    { test: './index.js', plugins: [dotenvPlugin, './scripts/checkApiUrl.js'] },
    { test: './dev/phone/index.tsx', plugins: [dotenvPlugin] },
  ],
};
