import { isInRange, type Range } from './limits';
import type { Unit } from './units';

export type ParsedNumber =
  /** `value` is converted to metric. */
  | { status: 'valid' | 'outOfRange'; value: number }
  | { status: 'empty' | 'notANumber' | 'fraction' };

const GROUPED_INTEGER = /^[1-9]\d{0,2}([,.\s]\d{3})+$/;
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses text typed in `unit`. Accepts surrounding spaces, a decimal comma ("40,0"), and digit
 * grouping ("1,000"), which is how the app itself displays large numbers.
 */
export function parseNumber(text: string, unit: Unit, metricRange: Range): ParsedNumber {
  // NFKC turns the full-width digits of East Asian keyboards into ASCII.
  const trimmedText = text.normalize('NFKC').trim();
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
