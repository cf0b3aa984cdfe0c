const WORD = /\p{L}[\p{L}\p{M}']*/gu;
const ARABIC_ARTICLE = /^ال(?=..)/;
const ARABIC_LETTER = /[\u0621-\u06D3]/;

/** Returns the first letters of the first and last words. The family name's article does not count. */
export function extractInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.match(WORD) ?? [];
  const familyName = otherWords.pop()?.replace(ARABIC_ARTICLE, '') ?? '';
  const letters = [firstWord, familyName].flatMap(word =>
    Array.from(word).slice(0, 1),
  );
  // Adjacent Arabic letters would join into a word.
  return letters.join(ARABIC_LETTER.test(name) ? ' ' : '').toUpperCase();
}
