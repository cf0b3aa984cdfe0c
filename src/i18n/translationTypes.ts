type ArabicPluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${ArabicPluralCategory}`
  : Key;

/** Has every key of the English text, with six plural forms for each English pair. */
export type ArabicTranslation<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : ArabicTranslation<English[Key]>;
};
