import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  BLE_ERROR_CODES,
  type BleListener,
  type BleManagerApi,
  type BleSubscription,
  type Notification,
  type ScannedDevice,
} from '@/controller/ble/bleManagerApi';
import {
  REQUEST_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '@/controller/protocol/constants';
import { FakeBleError } from './FakeBleError';
import type { FakePeripheral } from './FakePeripheral';
import { LINK_PROFILES, type LinkProfile } from './linkProfiles';

const ADVERTISING_INTERVAL_MS = 400;
const DEFAULT_MTU = 23;
const CHARACTERISTIC_READ_FAILED_CODE = 402;

/** Replaces react-native-ble-plx's BleManager, including the behaviour that the link works around. */
export class FakeBleManager implements BleManagerApi {
  readonly peripherals: FakePeripheral[];
  profile: LinkProfile;
  isPoweredOn = true;
  /** Android 11 and older cannot scan while location services are off. */
  isLocationOff = false;
  areAdaptersInRange = true;
  private scanTimer: ReturnType<typeof setInterval> | undefined;

  constructor(peripherals: FakePeripheral[], profile: LinkProfile = LINK_PROFILES.typical) {
    this.peripherals = peripherals;
    this.profile = profile;
  }

  isScanning(): boolean {
    return this.scanTimer !== undefined;
  }

  /** Errors go to the listener, and the promise still resolves. */
  async startDeviceScan(
    _serviceUuids: string[],
    _options: object,
    listener: BleListener<ScannedDevice>
  ): Promise<void> {
    if (this.isScanning()) {
      throw new Error('startDeviceScan was called again without stopDeviceScan');
    }
    if (!this.isPoweredOn) {
      listener(new FakeBleError(BLE_ERROR_CODES.bluetoothPoweredOff), null);
    } else if (this.isLocationOff) {
      listener(new FakeBleError(BLE_ERROR_CODES.locationServicesDisabled), null);
    } else {
      this.scanTimer = setInterval(
        () => this.emitAdvertisements(listener),
        ADVERTISING_INTERVAL_MS
      );
    }
  }

  async stopDeviceScan(): Promise<void> {
    clearInterval(this.scanTimer);
    this.scanTimer = undefined;
  }

  async connectToDevice(deviceId: string): Promise<void> {
    if (!this.isPoweredOn) {
      throw new FakeBleError(BLE_ERROR_CODES.bluetoothPoweredOff);
    }
    if (!this.areAdaptersInRange) {
      throw new FakeBleError(BLE_ERROR_CODES.deviceConnectionFailed);
    }
    await this.getPeripheral(deviceId).connect(this.profile);
  }

  async cancelDeviceConnection(deviceId: string): Promise<void> {
    const peripheral = this.getPeripheral(deviceId);
    const wasConnected = peripheral.isConnected();
    peripheral.disconnect();
    if (!wasConnected) {
      throw new FakeBleError(BLE_ERROR_CODES.deviceNotConnected);
    }
  }

  onDeviceDisconnected(deviceId: string, listener: () => void): BleSubscription {
    const { disconnectListeners } = this.getPeripheral(deviceId);
    disconnectListeners.add(listener);
    return { remove: () => disconnectListeners.delete(listener) };
  }

  async discoverAllServicesAndCharacteristicsForDevice(deviceId: string): Promise<{ mtu: number }> {
    const peripheral = this.getPeripheral(deviceId);
    peripheral.isDiscovered = peripheral.isConnected();
    return { mtu: DEFAULT_MTU };
  }

  /** Android 14 and iOS ignore the requested value. */
  async requestMTUForDevice(): Promise<{ mtu: number }> {
    return { mtu: this.profile.mtu };
  }

  /** The profile fixes the connection interval, so the request has no effect, as on iOS. */
  async requestConnectionPriorityForDevice(): Promise<void> {}

  async readCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string
  ): Promise<void> {
    assertCharacteristic(serviceUuid, characteristicUuid, RESPONSE_CHARACTERISTIC_UUID);
    if (this.getDiscoveredPeripheral(deviceId).isPairingDeclined) {
      throw new FakeBleError(CHARACTERISTIC_READ_FAILED_CODE);
    }
  }

  async writeCharacteristicWithoutResponseForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    base64Value: string
  ): Promise<void> {
    assertCharacteristic(serviceUuid, characteristicUuid, REQUEST_CHARACTERISTIC_UUID);
    await this.getDiscoveredPeripheral(deviceId)
      .getRadioLink()
      .writePacket(fromBase64(base64Value));
  }

  monitorCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<Notification>
  ): BleSubscription {
    assertCharacteristic(serviceUuid, characteristicUuid, RESPONSE_CHARACTERISTIC_UUID);
    const peripheral = this.getDiscoveredPeripheral(deviceId);
    peripheral.monitorListener = listener;
    return {
      remove: () => {
        peripheral.monitorListener = null;
        // The library reports the removal to the listener, later, as an error.
        setTimeout(() => listener(new FakeBleError(BLE_ERROR_CODES.operationCancelled), null), 0);
      },
    };
  }

  private emitAdvertisements(listener: BleListener<ScannedDevice>): void {
    if (this.areAdaptersInRange) {
      this.peripherals.forEach(({ id, name, rssi }) =>
        listener(null, { id, name: null, localName: name, rssi })
      );
    }
  }

  private getPeripheral(deviceId: string): FakePeripheral {
    const peripheral = this.peripherals.find(candidate => candidate.id === deviceId);
    if (!peripheral) {
      throw new Error(`No peripheral with deviceId=${deviceId}`);
    }
    return peripheral;
  }

  /** Discovery is required after every connection. */
  private getDiscoveredPeripheral(deviceId: string): FakePeripheral {
    const peripheral = this.getPeripheral(deviceId);
    if (!peripheral.isDiscovered) {
      throw new FakeBleError(BLE_ERROR_CODES.servicesNotDiscovered);
    }
    return peripheral;
  }
}

function assertCharacteristic(
  serviceUuid: string,
  characteristicUuid: string,
  expectedUuid: string
): void {
  if (serviceUuid !== SERVICE_UUID || characteristicUuid !== expectedUuid) {
    throw new FakeBleError(BLE_ERROR_CODES.characteristicNotFound);
  }
}
