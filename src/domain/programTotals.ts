import type { Bath } from './bath';

export type ProgramTotals = {
  /** Excludes filling, heating and spinning. */
  bathTimeMin: number;
  spinTimeMin: number;
  /** 0 if no bath is heated. */
  peakTempC: number;
  /** The minutes programmed at peakTempC; 0 if no bath is heated. */
  thermalHoldMin: number;
};

export function calculateProgramTotals(baths: Bath[]): ProgramTotals {
  const peakTempC = Math.max(0, ...baths.map(bath => bath.tempC));
  const peakBaths = baths.filter(bath => bath.tempC > 0 && bath.tempC === peakTempC);
  return {
    bathTimeMin: calculateBathTimeMin(baths),
    spinTimeMin: sumValues(baths.map(bath => bath.spinDurationMin ?? 0)),
    peakTempC,
    thermalHoldMin: calculateBathTimeMin(peakBaths),
  };
}

export function calculateBathTimeMin(baths: Pick<Bath, 'durationMin'>[]): number {
  return sumValues(baths.map(bath => bath.durationMin));
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
