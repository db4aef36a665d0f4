import { RANGES } from './limits';
import { parseNumber } from './parseNumber';
import { COMMON_UNITS, getHeatingUnit, UNITS } from './units';

function parseRpm(text: string) {
  return parseNumber(text, COMMON_UNITS.rpm, { min: 10, max: 1000 });
}

test.each([
  [' 40 ', 40],
  ['40,0', 40],
  ['40.', 40],
  ['040', 40],
  ['٤٠', 40],
  ['４０', 40],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1 000', 1000],
])('parses "%s" as %i', (text, value) => {
  expect(parseRpm(text)).toEqual({ status: 'valid', value });
});

test.each([
  ['40,5', 'fraction'],
  ['40.5', 'fraction'],
  ['  ', 'empty'],
  ['4o', 'notANumber'],
  ['1e2', 'notANumber'],
  ['0x20', 'notANumber'],
  ['9', 'outOfRange'],
  ['-40', 'outOfRange'],
  ['1001', 'outOfRange'],
])('rejects "%s" as %s', (text, status) => {
  expect(parseRpm(text).status).toBe(status);
});

test('converts a typed °F to the nearest °C', () => {
  expect(parseNumber('161', UNITS.us.temperature, RANGES.tempC)).toEqual({
    status: 'valid',
    value: 72,
  });
});

test('accepts a fraction in a unit that has fraction digits', () => {
  expect(parseNumber('10,5', UNITS.us.flowRate, RANGES.flowRateMlPerMin)).toEqual({
    status: 'valid',
    value: 311,
  });
});

test('a typed 0 °F means no heating', () => {
  expect(parseNumber('0', getHeatingUnit('us'), RANGES.tempC)).toEqual({
    status: 'valid',
    value: 0,
  });
});
