import { BLE_ERROR_CODES, IOS_STALE_PAIRING_CODE } from '@/controller/ble/bleManagerApi';

type PlatformCodes = { androidErrorCode?: number; iosErrorCode?: number };

/** Has the fields of react-native-ble-plx's BleError. */
export class FakeBleError extends Error {
  readonly errorCode: number;
  readonly androidErrorCode: number | null;
  readonly iosErrorCode: number | null;

  constructor(errorCode: number, platformCodes: PlatformCodes = {}) {
    super(`BleError with errorCode=${errorCode}`);
    this.errorCode = errorCode;
    this.androidErrorCode = platformCodes.androidErrorCode ?? null;
    this.iosErrorCode = platformCodes.iosErrorCode ?? null;
  }
}

export function createGatt133Error(): FakeBleError {
  return new FakeBleError(BLE_ERROR_CODES.deviceDisconnected, { androidErrorCode: 133 });
}

export function createStalePairingError(): FakeBleError {
  return new FakeBleError(BLE_ERROR_CODES.deviceConnectionFailed, {
    iosErrorCode: IOS_STALE_PAIRING_CODE,
  });
}
