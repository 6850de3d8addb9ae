const shared = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './tests/support/native-modules.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The source, which is what Metro bundles for phones.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@react-native|react-native|@?expo|jest-expo|@gorhom|standard-navigation|marked))',
  ],
};

module.exports = {
  // With a cold cache, the first test also waits for all of React Native to be compiled.
  testTimeout: 300_000,
  projects: [
    { ...shared, preset: 'jest-expo/ios', testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'] },
    // The screens run on both platforms; the rest has nothing that differs between them.
    { ...shared, preset: 'jest-expo/android', testMatch: ['<rootDir>/tests/**/*.test.tsx'] },
  ],
};
