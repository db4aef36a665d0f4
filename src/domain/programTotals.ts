import type { Bath } from './bath';
import { getDoseIntervals, listDosedChannels, type Dose } from './dosing';

type ProgramTotals = {
  /** Excludes filling, heating and spinning. */
  bathTimeMin: number;
  spinTimeMin: number;
  totalTimeMin: number;
  /** 0 if no bath is heated. */
  peakTempC: number;
  /** The minutes programmed at peakTempC; 0 if no bath is heated. */
  thermalHoldMin: number;
};

export function calculateProgramTotals(baths: Bath[]): ProgramTotals {
  const peakTempC = Math.max(0, ...baths.map(bath => bath.tempC));
  const peakBaths = baths.filter(bath => bath.tempC > 0 && bath.tempC === peakTempC);
  const bathTimeMin = calculateBathTimeMin(baths);
  const spinTimeMin = sumValues(baths.map(bath => bath.spinDurationMin ?? 0));
  return {
    bathTimeMin,
    spinTimeMin,
    totalTimeMin: bathTimeMin + spinTimeMin,
    peakTempC,
    thermalHoldMin: calculateBathTimeMin(peakBaths),
  };
}

export function calculateBathTimeMin(baths: Pick<Bath, 'durationMin'>[]): number {
  return sumValues(baths.map(bath => bath.durationMin));
}

export function sumDosesByChannel(baths: Bath[]): Dose[] {
  const doses = baths.flatMap(bath => getDoseIntervals(bath.dosing));
  return listDosedChannels(baths).map(channel => ({
    channel,
    durationSec: sumValues(
      doses.filter(dose => dose.channel === channel).map(dose => dose.durationSec)
    ),
  }));
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
