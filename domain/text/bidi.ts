const LEFT_TO_RIGHT_MARK = '\u200E';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const DIGITS = '[0-9\u0660-\u0669\u06F0-\u06F9]+';
const DIGIT_GROUP = `(?:${DIGITS}|\\(\\+?${DIGITS}\\))`;
const GROUP_SEPARATOR = '(?:[-–.:/]| [-–] |[ \u00A0]{0,2})';
/** From a Latin letter to the next Arabic character. Its numbers are already in order. */
const LATIN_RUN = '[A-Za-z][^\u0600-\u06FF\uFB50-\uFDFF\uFE70-\uFEFC\\n]*';
const ISOLATED_RUN = `${LEFT_TO_RIGHT_ISOLATE}[^${POP_DIRECTIONAL_ISOLATE}]*`;

const ORDERED_RUN_OR_NUMBER = new RegExp(
  `${LATIN_RUN}|${ISOLATED_RUN}|(\\+?${DIGIT_GROUP}(?:${GROUP_SEPARATOR}${DIGIT_GROUP})*)`,
  'g',
);
const SINGLE_DIGIT_GROUP = new RegExp(`^${DIGITS}$`);
/** A space or hyphen between these digits is right-to-left, even in a left-to-right isolate. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669]+/g;

/** Keeps a phone number, reference, code or time range in order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** Keeps the digit groups of each phone number, date and range in a user's text in order. */
export function isolateNumbers(text: string): string {
  return text.replace(ORDERED_RUN_OR_NUMBER, (match, numberText?: string) =>
    numberText === undefined || SINGLE_DIGIT_GROUP.test(numberText)
      ? match
      : isolateLeftToRight(
          numberText.replace(ARABIC_INDIC_DIGITS, `$&${LEFT_TO_RIGHT_MARK}`),
        ),
  );
}

/** Keeps a user's text of unknown direction from reordering the sentence around it. */
export function isolateUserText(text: string): string {
  return FIRST_STRONG_ISOLATE + isolateNumbers(text) + POP_DIRECTIONAL_ISOLATE;
}
