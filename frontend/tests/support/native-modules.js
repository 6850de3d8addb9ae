/* global jest */
process.env.EXPO_PUBLIC_STAND_IN = '1';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));

// The router's test helper swaps in Reanimated's mock, which runs no worklets and lacks what the sheets call.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
