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
