// Without this, Expo's preset replaces fetch with a stub and no test could reach the server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
// Far from every test community's zone, so that a date shown in the phone's zone is caught.
process.env.TZ = 'Pacific/Auckland';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/phone.setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|standard-navigation|nanoid))'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
