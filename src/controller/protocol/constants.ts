// docs/protocol.md specifies these values.

export const SERVICE_UUID = '7b5a0001-3c9e-4f61-9d2b-6e1c8a4f05d7';
export const REQUEST_CHARACTERISTIC_UUID = '7b5a0002-3c9e-4f61-9d2b-6e1c8a4f05d7';
export const RESPONSE_CHARACTERISTIC_UUID = '7b5a0003-3c9e-4f61-9d2b-6e1c8a4f05d7';

/** The packet length that every BLE link carries: the default MTU of 23 less the ATT header. */
export const MIN_PACKET_LENGTH = 20;

export const OPCODES = {
  handshake: 0x01,
  writeModelId: 0x02,
  readDirectory: 0x10,
  readBlock: 0x11,
  writeBlock: 0x12,
  commit: 0x13,
  readCounters: 0x20,
  readParams: 0x21,
  writeParams: 0x22,
} as const;
export type RequestName = keyof typeof OPCODES;

/** A response has its request's opcode plus this value, so an echoed request is never accepted. */
export const RESPONSE_OPCODE_OFFSET = 0x80;

/** The first byte of a response's payload. */
export const STATUS_CODES = {
  ok: 0,
  invalidRequest: 1,
  machineRunning: 2,
  revisionMismatch: 3,
  stagingMismatch: 4,
} as const;
