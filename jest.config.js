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

function defineProject(name, options) {
  return { displayName: name, roots: [`<rootDir>/test/${name}`], ...options };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    defineProject('domain', nodeProject),
    defineProject('api', { ...nodeProject, ...databaseSetup }),
    defineProject('sync', { ...nodeProject, ...databaseSetup }),
  ],
};
