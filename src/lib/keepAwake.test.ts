import { keepAwake } from './keepAwake';

const mockScreen = { isKeptAwake: false };

// The library sets one flag and counts no references.
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockScreen.isKeptAwake = true),
  deactivateKeepAwake: () => (mockScreen.isKeptAwake = false),
}));

test.each([true, false])('setEnabled(%s) sets the keep-awake flag', isEnabled => {
  mockScreen.isKeptAwake = !isEnabled;

  keepAwake.setEnabled(isEnabled);

  expect(mockScreen.isKeptAwake).toBe(isEnabled);
});
