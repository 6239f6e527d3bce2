const path = require('node:path');

const babel = [
  'babel-jest',
  { configFile: path.join(__dirname, '../mobile/babel.config.cjs') },
];

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/test/screens'],
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.tsx'],
  testTimeout: 60_000,
  maxWorkers: 2,
  // The app's timers then run only while a test waits, however slow the machine.
  fakeTimers: { enableGlobally: true },
  transform: { '\\.(m?js|tsx?)$': babel, '^.+\\.(js|ts|tsx)$': babel },
  // These ship only ES modules to React Native.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|expo-checkbox|immer|lucide-react-native|react-redux|standard-navigation))',
  ],
};
