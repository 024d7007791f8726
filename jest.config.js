const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
};

const nodeProject = {
  moduleNameMapper,
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These packages ship ES modules only.
  transformIgnorePatterns: ['node_modules/(?!(jose|request-filtering-agent)/)'],
};

const databaseSetup = {
  globalSetup: '<rootDir>/test/support/jestSetup.js',
  globalTeardown: '<rootDir>/test/support/jestTeardown.js',
};

// Large packages without Flow, which Babel would be slow to compile.
const SWC_COMPILED_PACKAGES = [
  '@react-navigation',
  '@shopify',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

const componentProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/component/support/setup.ts'],
  transform: {
    [`node_modules/(${SWC_COMPILED_PACKAGES.join('|')})/.*\\.[jt]sx?$`]: [
      '@swc/jest',
      { jsc: { transform: { react: { runtime: 'automatic' } } } },
    ],
  },
  // These packages ship untranspiled source or ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify))',
  ],
};

function defineProject(name, options) {
  return { displayName: name, roots: [`<rootDir>/test/${name}`], ...options };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    defineProject('domain', nodeProject),
    defineProject('api', { ...nodeProject, ...databaseSetup }),
    defineProject('sync', { ...nodeProject, ...databaseSetup }),
    defineProject('component', componentProject),
  ],
};
