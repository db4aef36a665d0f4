/** An inclusive range of integers. */
export type Range = { readonly min: number; readonly max: number };

export const MAX_PROGRAM_COUNT = 30;
export const MAX_BATH_COUNT = 12;
export const CHANNEL_COUNT = 8;
/** The size of one slot in the controller's memory, in bytes. */
export const MAX_RECORD_LENGTH = 1536;

// Text limits count Unicode code points.
export const MAX_SET_NAME_LENGTH = 40;
export const MAX_SITE_NOTE_LENGTH = 200;
export const MAX_DEVICE_LABEL_LENGTH = 40;
/** Applies to program, bath and chemical names. */
export const MAX_NAME_LENGTH = 20;

export const RANGES = {
  slot: { min: 1, max: MAX_PROGRAM_COUNT },
  bathIndex: { min: 0, max: MAX_BATH_COUNT - 1 },
  channel: { min: 1, max: CHANNEL_COUNT },
  levelPct: { min: 0, max: 100 },
  tempC: { min: 0, max: 90 },
  durationMin: { min: 1, max: 60 },
  spinDurationMin: { min: 1, max: 15 },
  parallelSec: { min: 0, max: 600 },
  durationSec: { min: 1, max: 600 },
  flowRateMlPerMin: { min: 1, max: 9999 },
  hysteresisC: { min: 1, max: 10 },
  serviceInterval: { min: 0, max: 9999 },
} as const satisfies Record<string, Range>;

export const SLOTS = listIntegers(RANGES.slot);
export const CHANNELS = listIntegers(RANGES.channel);

export function isInRange(value: number, range: Range): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function listIntegers(range: Range): number[] {
  return Array.from({ length: range.max - range.min + 1 }, (_, offset) => range.min + offset);
}
