export type ControllerErrorCode =
  // The phone's Bluetooth adapter
  | 'BLUETOOTH_UNSUPPORTED'
  | 'PERMISSION_DENIED'
  | 'BLUETOOTH_OFF'
  | 'LOCATION_OFF'
  | 'SCAN_FAILED'
  // The connection
  | 'CONNECTION_FAILED'
  | 'PAIRING_FAILED'
  | 'STALE_PAIRING'
  | 'HANDSHAKE_FAILED'
  | 'DISCONNECTED'
  | 'TIMEOUT'
  | 'CANCELLED'
  // Refusals by the controller
  | 'MACHINE_RUNNING'
  | 'REVISION_MISMATCH'
  | 'STAGING_MISMATCH'
  | 'REQUEST_REJECTED'
  // Replies that fail a check
  | 'INVALID_RESPONSE'
  | 'VERIFICATION_FAILED'
  // Failures of a transfer outside the link
  | 'MODEL_UNKNOWN'
  | 'MEMORY_EMPTY'
  | 'SAVE_FAILED'
  | 'UNEXPECTED';

export class ControllerError extends Error {
  readonly code: ControllerErrorCode;

  constructor(code: ControllerErrorCode, message: string) {
    super(message);
    this.name = 'ControllerError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ControllerErrorCode[]): boolean {
  return codes.includes(getErrorCode(error));
}

export function getErrorCode(error: unknown): ControllerErrorCode {
  return error instanceof ControllerError ? error.code : 'UNEXPECTED';
}
