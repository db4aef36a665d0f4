/**
 * Registers mock native modules, so that each library's own JavaScript runs in the adapter tests.
 * Import this file before the adapter under test.
 */
import { NativeModules } from 'react-native';

export const nativeModules = {
  BlePlx: {
    StateChangeEvent: 'StateChangeEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: jest.fn(),
    enable: jest.fn(),
  },
  RNDocumentPicker: { pick: jest.fn() },
  RNHapticFeedback: { trigger: jest.fn() },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
};

Object.assign(NativeModules, nativeModules);
