/** The part of react-native-ble-plx's BleManager that the link calls. */
export type BleManagerApi = {
  startDeviceScan(
    serviceUuids: string[],
    options: { scanMode: number; allowDuplicates: boolean },
    listener: BleListener<ScannedDevice>
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(deviceId: string): Promise<unknown>;
  cancelDeviceConnection(deviceId: string): Promise<unknown>;
  onDeviceDisconnected(deviceId: string, listener: () => void): BleSubscription;
  discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<{ mtu: number }>;
  requestMTUForDevice(deviceId: string, mtu: number): Promise<{ mtu: number }>;
  requestConnectionPriorityForDevice(deviceId: string, priority: number): Promise<unknown>;
  readCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string
  ): Promise<unknown>;
  writeCharacteristicWithoutResponseForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    base64Value: string
  ): Promise<unknown>;
  monitorCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<Notification>
  ): BleSubscription;
};

export type BleListener<Value> = (error: Error | null, value: Value | null) => void;

export type BleSubscription = { remove(): void };

export type Notification = { /** Base64 */ value: string | null };

export type ScannedDevice = {
  id: string;
  /** Cached by the OS. */
  name: string | null;
  /** From the advertisement. */
  localName: string | null;
  rssi: number | null;
};

// The library's enums cannot be imported here, because importing it loads its native module.
export const SCAN_MODE_LOW_LATENCY = 2;
export const CONNECTION_PRIORITY_HIGH = 1;

export const BLE_ERROR_CODES = {
  operationCancelled: 2,
  bluetoothUnsupported: 100,
  bluetoothUnauthorized: 101,
  bluetoothPoweredOff: 102,
  deviceConnectionFailed: 200,
  deviceDisconnected: 201,
  deviceNotConnected: 205,
  serviceNotFound: 302,
  servicesNotDiscovered: 303,
  characteristicNotFound: 404,
  locationServicesDisabled: 601,
} as const;

/** CBError.peerRemovedPairingInformation */
export const IOS_STALE_PAIRING_CODE = 14;
