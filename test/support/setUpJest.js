jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// React captures a stack trace for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// The app logs each failure that it shows, and the tests inject hundreds of them.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
