import {
  createBathsFixture,
  createParallelDosing,
  createSeriesDosing,
} from '../../test/support/fixtures';
import { calculateProgramTotals, sumDosesByChannel } from './programTotals';

test('the thermal hold sums the baths at the peak temperature', () => {
  const baths = createBathsFixture(
    { tempC: 71, durationMin: 9 },
    { tempC: 60, durationMin: 7 },
    { tempC: 71, durationMin: 3 }
  );

  expect(calculateProgramTotals(baths)).toMatchObject({ peakTempC: 71, thermalHoldMin: 12 });
});

test('a program without heating has no thermal hold', () => {
  expect(calculateProgramTotals(createBathsFixture({ tempC: 0 })).thermalHoldMin).toBe(0);
});

test('sumDosesByChannel adds series and parallel times', () => {
  const baths = createBathsFixture(
    { dosing: createSeriesDosing([2, 1], 20) },
    { dosing: createParallelDosing([1], 5) }
  );

  expect(sumDosesByChannel(baths)).toEqual([
    { channel: 1, durationSec: 25 },
    { channel: 2, durationSec: 20 },
  ]);
});
