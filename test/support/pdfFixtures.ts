import { readFile } from 'fs/promises';
import { CHANNELS, MAX_BATH_COUNT, SLOTS } from '@/domain/limits';
import type { ReportOptions } from '@/reports/reportOptions';
import { createBathsFixture, createSeriesDosing, createSetFixture } from './fixtures';

export function createReportOptions(overrides: Partial<ReportOptions> = {}): ReportOptions {
  return {
    unitSystem: 'metric',
    createdAt: new Date(2027, 0, 9, 10, 30),
    readFont: async fontFamily => new Uint8Array(await readFile(`assets/fonts/${fontFamily}.ttf`)),
    onProgress: () => {},
    ...overrides,
  };
}

/** 30 programs of 12 baths with 8 series doses each, and the longest names in a wide letter. */
export function createMaximumSetFixture() {
  const name = 'W'.repeat(20);
  const bath = {
    name,
    fillType: 'recirculate',
    levelPct: 100,
    tempC: 90,
    rpmWash: 1000,
    durationMin: 60,
    dosing: createSeriesDosing(CHANNELS, 444),
    drainType: 'spinHigh',
    spinRpm: 1000,
    spinDurationMin: 15,
  };
  const baths = createBathsFixture(...Array(MAX_BATH_COUNT).fill(bath));
  return createSetFixture({
    name: 'W'.repeat(40),
    siteNote: `${'W'.repeat(194)}\nW\nW\nW`,
    channelAssignments: CHANNELS.map(channel => ({
      channel,
      name,
      chemicalType: 'other',
      flowRateMlPerMin: 9999,
    })),
    programs: SLOTS.map(slot => ({ slot, name, baths })),
  });
}
