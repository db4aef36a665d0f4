import { DeviceEventEmitter, Linking, PermissionsAndroid } from 'react-native';
import { nativeModules } from '../../test/native/support/nativeModules';
import { mockAndroidPlatform } from '../../test/native/support/platform';
import { bluetoothAccess } from './bluetoothAccess';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const { BlePlx } = nativeModules;

function emitNativeState(state) {
  DeviceEventEmitter.emit(BlePlx.StateChangeEvent, state);
}

function mockPermissionResults(results) {
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(results);
}

function recordAdapterStates() {
  const states = [];
  const unsubscribe = bluetoothAccess.subscribeToAdapterState(state => states.push(state));
  return { states, unsubscribe };
}

jest.useFakeTimers();

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  DeviceEventEmitter.removeAllListeners(BlePlx.StateChangeEvent);
  BlePlx.state.mockResolvedValue('Unknown');
});

describe('requestPermission on Android', () => {
  test.each([
    [24, [FINE_LOCATION]],
    [30, [FINE_LOCATION]],
    [31, [SCAN, CONNECT]],
    [36, [SCAN, CONNECT]],
  ])('at API level %i requests %j', async (apiLevel, expectedPermissions) => {
    mockAndroidPlatform(apiLevel);
    const requestMultiple = mockPermissionResults({});

    await bluetoothAccess.requestPermission();

    expect(requestMultiple.mock.calls).toEqual([[expectedPermissions]]);
  });

  test('resolves to false if one of the two permissions is denied', async () => {
    mockAndroidPlatform();
    mockPermissionResults({ [SCAN]: 'granted', [CONNECT]: 'denied' });

    await expect(bluetoothAccess.requestPermission()).resolves.toBe(false);
  });

  test('requests again after never_ask_again', async () => {
    mockAndroidPlatform();
    mockPermissionResults({ [SCAN]: 'never_ask_again', [CONNECT]: 'never_ask_again' });
    await expect(bluetoothAccess.requestPermission()).resolves.toBe(false);

    mockPermissionResults({ [SCAN]: 'granted', [CONNECT]: 'granted' });

    await expect(bluetoothAccess.requestPermission()).resolves.toBe(true);
  });
});

describe('requestPermission on iOS', () => {
  test.each([
    ['PoweredOn', true],
    ['PoweredOff', true],
    ['Unauthorized', false],
  ])('waits through Unknown, then maps %s to %s', async (nativeState, expectedResult) => {
    const result = bluetoothAccess.requestPermission();
    await jest.runAllTimersAsync();

    emitNativeState(nativeState);

    await expect(result).resolves.toBe(expectedResult);
  });

  test('resolves to false for an earlier denial, which sends no event', async () => {
    BlePlx.state.mockResolvedValue('Unauthorized');

    await expect(bluetoothAccess.requestPermission()).resolves.toBe(false);
  });

  test('removes its state listener', async () => {
    BlePlx.state.mockResolvedValue('PoweredOn');

    await bluetoothAccess.requestPermission();

    expect(DeviceEventEmitter.listenerCount(BlePlx.StateChangeEvent)).toBe(0);
  });
});

describe('subscribeToAdapterState', () => {
  test.each([
    ['Unknown', 'unknown'],
    ['Resetting', 'unknown'],
    ['Unsupported', 'unsupported'],
    ['Unauthorized', 'unauthorized'],
    ['PoweredOff', 'poweredOff'],
    ['PoweredOn', 'poweredOn'],
  ])('reports the current state %s as %s', async (nativeState, expectedState) => {
    BlePlx.state.mockResolvedValue(nativeState);

    const { states } = recordAdapterStates();
    await jest.runAllTimersAsync();

    expect(states).toEqual([expectedState]);
  });

  test('reports each change after the current state', async () => {
    const { states } = recordAdapterStates();
    await jest.runAllTimersAsync();

    emitNativeState('PoweredOn');
    emitNativeState('PoweredOff');

    expect(states).toEqual(['unknown', 'poweredOn', 'poweredOff']);
  });

  test('drops a query result that arrives after a change event', async () => {
    const { states } = recordAdapterStates();

    emitNativeState('PoweredOn');
    await jest.runAllTimersAsync();

    expect(states).toEqual(['poweredOn']);
  });

  test('reports nothing after unsubscribe', async () => {
    const { states, unsubscribe } = recordAdapterStates();

    unsubscribe();
    await jest.runAllTimersAsync();
    emitNativeState('PoweredOn');

    expect(states).toEqual([]);
  });

  test('logs a rejected query and still reports changes', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    BlePlx.state.mockRejectedValue(new Error('{"errorCode":0}'));
    const { states } = recordAdapterStates();
    await jest.runAllTimersAsync();

    emitNativeState('PoweredOn');

    expect(warn).toHaveBeenCalledTimes(1);
    expect(states).toEqual(['poweredOn']);
  });
});

describe('system settings', () => {
  test('requestEnable on Android sends REQUEST_ENABLE instead of calling enable()', async () => {
    mockAndroidPlatform(33);
    Linking.sendIntent.mockResolvedValue();

    await bluetoothAccess.requestEnable();

    expect(Linking.sendIntent.mock.calls).toEqual([
      ['android.bluetooth.adapter.action.REQUEST_ENABLE'],
    ]);
    expect(BlePlx.enable).not.toHaveBeenCalled();
  });

  test('requestEnable on Android opens Bluetooth settings if REQUEST_ENABLE rejects', async () => {
    mockAndroidPlatform();
    Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));

    await bluetoothAccess.requestEnable();

    expect(Linking.sendIntent).toHaveBeenLastCalledWith('android.settings.BLUETOOTH_SETTINGS');
  });

  test('openLocationSettings on Android sends LOCATION_SOURCE_SETTINGS', async () => {
    mockAndroidPlatform(30);

    await bluetoothAccess.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  test.each(['requestEnable', 'openAppSettings', 'openLocationSettings'])(
    '%s on iOS opens the app settings',
    async methodName => {
      await bluetoothAccess[methodName]();

      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    }
  );
});
