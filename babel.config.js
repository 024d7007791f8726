// react-native-dotenv also inlines `process.env.X` for every key of .env,
// ignoring `allowlist`. .env holds server secrets, so the plugin runs on the
// two phone entry points only.
function createDotenvOverride(entryPath, { allowUndefined }) {
  const options = { allowlist: ['API_URL'], allowUndefined, quiet: true };
  return {
    test: entryPath,
    plugins: [['module:react-native-dotenv', options]],
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@domain': './domain' } }],
    'react-native-worklets/plugin',
  ],
  overrides: [
    createDotenvOverride('./index.js', { allowUndefined: false }),
    createDotenvOverride('./dev/phone/index.tsx', { allowUndefined: true }),
  ],
};
