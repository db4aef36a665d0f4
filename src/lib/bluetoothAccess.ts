import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { State } from 'react-native-ble-plx';
import type { AdapterState, BluetoothAccess } from '@/services/services';
import { getBleManager } from './bleManager';

const ANDROID_12_API_LEVEL = 31;

const ADAPTER_STATES: Record<State, AdapterState> = {
  Unknown: 'unknown',
  // Android reports Resetting while the adapter turns on or off.
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'poweredOff',
  PoweredOn: 'poweredOn',
};

function subscribeToAdapterState(listener: (state: AdapterState) => void): () => void {
  const bleManager = getBleManager();
  let isQueryStale = false;

  const subscription = bleManager.onStateChange(state => {
    isQueryStale = true;
    listener(ADAPTER_STATES[state]);
  });
  // onStateChange's emitCurrentState option leaves a rejection of this query unhandled.
  bleManager.state().then(
    state => {
      if (!isQueryStale) {
        listener(ADAPTER_STATES[state]);
      }
    },
    error => console.warn('BleManager.state() failed', error)
  );

  return () => {
    isQueryStale = true;
    subscription.remove();
  };
}

async function requestAndroidPermission(apiLevel: number): Promise<boolean> {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const permissions =
    apiLevel >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  // A dismissed dialog also yields never_ask_again, so no result counts as permanent.
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every(
    permission => results[permission] === PermissionsAndroid.RESULTS.GRANTED
  );
}

/** iOS prompts when the manager is constructed, and reports the answer as an adapter state. */
function requestIosPermission(): Promise<boolean> {
  return new Promise(resolve => {
    const unsubscribe = subscribeToAdapterState(state => {
      if (state !== 'unknown') {
        unsubscribe();
        resolve(state !== 'unauthorized');
      }
    });
  });
}

function requestPermission(): Promise<boolean> {
  return Platform.OS === 'android'
    ? requestAndroidPermission(Platform.Version)
    : requestIosPermission();
}

/** The only settings page that an iOS app may open. */
function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

function requestEnable(): Promise<void> {
  if (Platform.OS !== 'android') {
    return openAppSettings();
  }
  // BleManager.enable() shows no prompt on Android 12 and later.
  return Linking.sendIntent('android.bluetooth.adapter.action.REQUEST_ENABLE').catch(() =>
    Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
  );
}

function openLocationSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openAppSettings();
}

export const bluetoothAccess: BluetoothAccess = {
  requestPermission,
  subscribeToAdapterState,
  requestEnable,
  openAppSettings,
  openLocationSettings,
};
