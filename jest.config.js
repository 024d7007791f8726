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

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'domain', roots: ['<rootDir>/test/domain'] },
    { ...nodeProject, displayName: 'api', roots: ['<rootDir>/test/api'] },
  ],
};
