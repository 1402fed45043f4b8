process.env.TZ = 'Asia/Manila';

/** @param {'android' | 'ios'} platform */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // Files ending in .test.ts need no React Native, and run under Vitest.
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/setup.ts'],
  // These packages ship only ES modules or JSX.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|@react-navigation|expo|@expo|@shopify/flash-list|@noble|@scure|qr/|fflate|@exodus|saxen))',
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = { projects: [project('android'), project('ios')], testTimeout: 120_000 };
