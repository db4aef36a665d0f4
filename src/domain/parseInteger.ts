export type ParsedInteger = { value: number } | { error: 'empty' | 'notANumber' | 'fraction' };

const GROUPED_INTEGER = /^[1-9]\d{0,2}([,.\s]\d{3})+$/;
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses typed text. Accepts surrounding spaces, a decimal comma ("40,0"), and digit grouping
 * ("1,000"), which is how the app itself displays large numbers.
 */
export function parseInteger(text: string): ParsedInteger {
  // NFKC turns the full-width digits of East Asian keyboards into ASCII.
  const trimmedText = text.normalize('NFKC').trim();
  if (trimmedText === '') {
    return { error: 'empty' };
  }
  if (GROUPED_INTEGER.test(trimmedText)) {
    return { value: Number(trimmedText.replace(/\D/g, '')) };
  }
  if (!DECIMAL_NUMBER.test(trimmedText)) {
    return { error: 'notANumber' };
  }
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isInteger(value) ? { value } : { error: 'fraction' };
}
