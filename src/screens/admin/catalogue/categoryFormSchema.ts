import type { TFunction } from 'i18next';
import * as z from 'zod';
import {
  categorySchema,
  listMissingUrgentFields,
  type Category,
} from '../../../../domain/catalogue/catalogue';
import {
  KEYWORD_LIMITS,
  PHRASE_LIMITS,
  type TextListLimits,
} from '../../../../domain/catalogue/categoryLimits';
import {
  createTextListSchema,
  saveCategoryContract,
} from '../../../../domain/catalogue/contracts';
import { LIST_SEPARATORS, type Language } from '../../../../domain/language';
import { hasLetterOrDigit } from '../../../../domain/text/normalisation';

/** Latin and Arabic commas and semicolons, and the separators of pasted spreadsheet cells. */
const KEYWORD_SEPARATOR = /[,\u060C;\u061B\t\r\n]/;
const PHRASE_SEPARATOR = /[\r\n]/;

/** Each list is one text field, so its error belongs to the field and not to an item. */
function createListFieldSchema(
  separator: RegExp,
  limits: TextListLimits,
  t: TFunction,
): z.ZodType<string[], string> {
  const listSchema = createTextListSchema(limits);
  return z
    .string()
    .transform(text => text.split(separator).filter(hasLetterOrDigit))
    .refine(
      items => items.length <= limits.maxCount,
      t('categoryForm.tooManyItems', { maximum: limits.maxCount }),
    )
    .refine(
      items => listSchema.safeParse(items).success,
      t('categoryForm.itemTooLong', { maximum: limits.itemLength.max }),
    );
}

export function createCategoryFormSchema(t: TFunction) {
  const phrasesSchema = createListFieldSchema(
    PHRASE_SEPARATOR,
    PHRASE_LIMITS,
    t,
  );
  return saveCategoryContract.inputSchema
    .omit({ categoryId: true })
    .extend({
      keywords: createListFieldSchema(KEYWORD_SEPARATOR, KEYWORD_LIMITS, t),
      phrasesAr: phrasesSchema,
      phrasesEn: phrasesSchema,
    })
    .superRefine((values, context) => {
      for (const field of listMissingUrgentFields(values)) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: t('validation.required'),
        });
      }
    });
}

type CategoryFormSchema = ReturnType<typeof createCategoryFormSchema>;
export type CategoryFormValues = z.input<CategoryFormSchema>;
export type CategoryFormOutput = z.output<CategoryFormSchema>;

export function buildBlankCategory(departmentId: string): Category {
  return categorySchema.parse({ id: '', departmentId, nameAr: '', nameEn: '' });
}

export function getCategoryFormValues(
  category: Category,
  language: Language,
): CategoryFormValues {
  return {
    ...category,
    keywords: category.keywords.join(LIST_SEPARATORS[language]),
    phrasesAr: category.phrasesAr.join('\n'),
    phrasesEn: category.phrasesEn.join('\n'),
  };
}
