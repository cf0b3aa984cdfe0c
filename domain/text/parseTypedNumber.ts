import { normaliseNumericText } from './normalisation';

const GROUP_SEPARATORS = /[\s,\u066C](?=\d{3}(?:\D|$))/g;
const DECIMAL_SEPARATORS = /[,\u060C\u066B]/g;

/**
 * Parses a number in Latin or Arabic digits. A comma groups thousands in an integer and
 * is the decimal separator otherwise. Returns null for blank text and NaN for invalid text.
 */
export function parseTypedNumber(
  text: string,
  format: 'integer' | 'decimal',
): number | null {
  const latinText = normaliseNumericText(text).trim();
  if (latinText === '') {
    return null;
  }
  const plainText =
    format === 'integer'
      ? latinText.replace(GROUP_SEPARATORS, '')
      : latinText.replace(DECIMAL_SEPARATORS, '.');
  const pattern = format === 'integer' ? /^-?\d+$/ : /^-?\d+(\.\d*)?$/;
  return pattern.test(plainText) ? Number(plainText) : NaN;
}
