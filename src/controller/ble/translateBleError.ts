import { z } from 'zod';
import { ControllerError, type ControllerErrorCode } from '../controllerError';
import { BLE_ERROR_CODES, IOS_STALE_PAIRING_CODE } from './bleManagerApi';

const bleErrorSchema = z.object({ errorCode: z.number(), iosErrorCode: z.number().nullish() });

// operationCancelled is absent on purpose: Android also reports a timeout with that code.
const CODES_BY_BLE_ERROR_CODE: Partial<Record<number, ControllerErrorCode>> = {
  [BLE_ERROR_CODES.bluetoothUnsupported]: 'BLUETOOTH_UNSUPPORTED',
  [BLE_ERROR_CODES.bluetoothUnauthorized]: 'PERMISSION_DENIED',
  [BLE_ERROR_CODES.bluetoothPoweredOff]: 'BLUETOOTH_OFF',
  [BLE_ERROR_CODES.locationServicesDisabled]: 'LOCATION_OFF',
  [BLE_ERROR_CODES.serviceNotFound]: 'HANDSHAKE_FAILED',
  [BLE_ERROR_CODES.characteristicNotFound]: 'HANDSHAKE_FAILED',
};

/** defaultCode applies to errors whose meaning depends on the operation that failed. */
export function translateBleError(
  error: unknown,
  defaultCode: ControllerErrorCode
): ControllerError {
  if (error instanceof ControllerError) {
    return error;
  }
  const bleError = bleErrorSchema.safeParse(error).data;
  const message = `BLE operation failed with errorCode=${bleError?.errorCode}: ${error}`;
  if (bleError?.iosErrorCode === IOS_STALE_PAIRING_CODE) {
    return new ControllerError('STALE_PAIRING', message);
  }
  const code = bleError && CODES_BY_BLE_ERROR_CODE[bleError.errorCode];
  return new ControllerError(code ?? defaultCode, message);
}
