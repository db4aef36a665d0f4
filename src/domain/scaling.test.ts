import { HE_110, SP_60 } from '../../test/support/fixtures';
import { listIntegers } from './limits';
import { getRpmRange, MACHINE_MODELS } from './machineModels';
import { decodeLevel, decodeRpm, encodeLevel, encodeRpm } from './scaling';

test.each([
  [500, 128],
  [1000, 255],
  [40, 10],
  [300, 77],
])('encodeRpm scales %i rpm to %i at maxRpm 1000', (rpm, expectedRaw) => {
  expect(encodeRpm(rpm, SP_60)).toBe(expectedRaw);
});

test('encodeRpm clamps to maxRpm', () => {
  expect(encodeRpm(500, HE_110)).toBe(255);
});

test('encodeRpm clamps to minRpm', () => {
  expect(encodeRpm(0, HE_110)).toBe(6);
});

test.each([
  [0, 0],
  [35, 12],
  [75, 26],
  [100, 34],
])('encodeLevel scales %i%% to %i at levelRawMax 34', (levelPct, expectedRaw) => {
  expect(encodeLevel(levelPct, SP_60)).toBe(expectedRaw);
});

test.each([
  ['a multiple of 10', 128, 500],
  ['then a multiple of 5', 11, 45],
  ['then the nearest value', 12, 47],
])('decodeRpm prefers %s', (_description, rawRpm, expectedRpm) => {
  expect(decodeRpm(rawRpm, SP_60)).toBe(expectedRpm);
});

test('decodeLevel leaves a raw value above levelRawMax out of range', () => {
  expect(decodeLevel(68, SP_60)).toBe(200);
});

test.each(MACHINE_MODELS)('every raw speed of $code survives decoding and encoding', model => {
  const rawSpeeds = listIntegers(getRpmRange(model)).map(rpm => encodeRpm(rpm, model));

  expect(rawSpeeds.map(raw => encodeRpm(decodeRpm(raw, model), model))).toEqual(rawSpeeds);
});
