const compiler = '<rootDir>/test/screens/transformer.cjs';

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/test/screens'],
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.tsx'],
  testTimeout: 180_000,
  // A second worker would compile the whole app again, which is most of the work.
  maxWorkers: 1,
  // The app's timers then run only while a test waits, however slow the machine.
  fakeTimers: { enableGlobally: true },
  transform: { '\\.(m?js|tsx?)$': compiler, '^.+\\.(js|ts|tsx)$': compiler },
  // These ship only ES modules to React Native.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|expo-checkbox|immer|lucide-react-native|react-redux|standard-navigation))',
    // Already compiled, and very long.
    'react-native/Libraries/Renderer/implementations/',
  ],
};
