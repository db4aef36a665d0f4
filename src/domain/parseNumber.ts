import { isInRange, type Range } from './limits';
import type { Unit } from './units';

export type ParsedNumber =
  /** `value` is converted to metric. */
  | { status: 'valid' | 'outOfRange'; value: number }
  | { status: 'empty' | 'notANumber' | 'fraction' };

/** The code point of zero on Arabic, Persian, Devanagari and full-width keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0xff10];
const GROUPED_INTEGER = /^[1-9]\d{0,2}([,.\s]\d{3})+$/;
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses text typed in `unit`. Accepts surrounding spaces, a decimal comma ("40,0"), and digit
 * grouping ("1,000"), which is how the app itself displays large numbers.
 */
export function parseNumber(text: string, unit: Unit, metricRange: Range): ParsedNumber {
  const trimmedText = convertDigitsToAscii(text).trim();
  const digits = GROUPED_INTEGER.test(trimmedText) ? trimmedText.replace(/\D/g, '') : trimmedText;
  if (!DECIMAL_NUMBER.test(digits)) {
    return { status: digits === '' ? 'empty' : 'notANumber' };
  }
  const typedValue = Number(digits.replace(',', '.'));
  if (unit.fractionDigits === 0 && !Number.isInteger(typedValue)) {
    return { status: 'fraction' };
  }
  const value = unit.toMetric(typedValue);
  return { status: isInRange(value, metricRange) ? 'valid' : 'outOfRange', value };
}

function convertDigitsToAscii(text: string): string {
  return text.replace(/\D/g, character => {
    const digit = ZERO_CODE_POINTS.map(zero => character.charCodeAt(0) - zero).find(
      value => value >= 0 && value <= 9
    );
    return String(digit ?? character);
  });
}
