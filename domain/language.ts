import * as z from 'zod';

export const LANGUAGES = ['ar', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'ar';

export const bilingualNameSchema = z.object({
  nameAr: z.string(),
  nameEn: z.string(),
});
export type BilingualName = z.infer<typeof bilingualNameSchema>;

export const bilingualTextSchema = z.object({ ar: z.string(), en: z.string() });
export type BilingualText = z.infer<typeof bilingualTextSchema>;

export function getLocalisedName(
  entity: BilingualName,
  language: Language,
): string {
  return language === 'ar' ? entity.nameAr : entity.nameEn;
}

export function findLocalisedName(
  entities: (BilingualName & { id: string })[],
  entityId: string | null,
  language: Language,
): string | null {
  const entity = entities.find(({ id }) => id === entityId);
  return entity ? getLocalisedName(entity, language) : null;
}

export const TEXT_DIRECTIONS: Record<Language, 'ltr' | 'rtl'> = {
  ar: 'rtl',
  en: 'ltr',
};

/** Hermes has no `Intl.ListFormat`. */
export const LIST_SEPARATORS: Record<Language, string> = { ar: '، ', en: ', ' };
