import { normaliseNumericText } from '../text/normalisation';

const TYPED_REFERENCE = /^c?[\s\p{Pd}/_.]*(2\d{3})[\s\p{Pd}/_.]*(\d{1,9})$/u;

export function formatRefNo(year: number, sequenceNumber: number): string {
  return `C-${year}-${String(sequenceNumber).padStart(6, '0')}`;
}

/** Returns the canonical form of a typed reference number, or null. */
export function parseRefNo(text: string): string | null {
  const match = TYPED_REFERENCE.exec(
    normaliseNumericText(text).trim().toLowerCase(),
  );
  return match && formatRefNo(Number(match[1]), Number(match[2]));
}
