const transformed =
  'react-native|@react-native|expo|@expo|standard-navigation|@shopify|@gorhom|victory|supercluster|kdbush';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.expo|ios|android)/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${transformed})`, '/@react-native/babel-preset/'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
});

// The first test of a file also compiles React Native, which is slow on a busy machine.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
