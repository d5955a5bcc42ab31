const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/|bench/.*/)?dist/'],
  // @formatjs ships only ES modules.
  transformIgnorePatterns: [packagePattern.replace('(?!(', '(?!(@formatjs|'), ...otherPatterns],
};

const createPlatformProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/test/app/support/hermes-built-ins.ts'],
  testMatch: ['<rootDir>/test/{app,native}/**/*.test.{ts,tsx}'],
});

module.exports = {
  // The first render transforms React Native itself when the cache is cold.
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{backend,contract,core,release,rules}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
