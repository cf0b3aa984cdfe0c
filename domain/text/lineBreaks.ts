const WORD_JOINER = '\u2060';
const REF_NO = /\bC-\d{4}-\d+/gi;

/** Keeps each reference number in a sentence on one line. A line can otherwise end at its hyphens. */
export function preventRefNoLineBreaks(text: string): string {
  const isSentence = text.includes(' ');
  return isSentence
    ? text.replace(REF_NO, refNo => refNo.replace(/-/g, `-${WORD_JOINER}`))
    : text;
}
