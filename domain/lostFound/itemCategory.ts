import * as z from 'zod';
import type { Language } from '../language';

export const ITEM_CATEGORIES = [
  'passport',
  'documents',
  'wallet',
  'keys',
  'phone',
  'electronics',
  'bag',
  'jewellery',
  'pet',
  'other',
] as const;
export const itemCategorySchema = z.enum(ITEM_CATEGORIES);
export type ItemCategory = z.infer<typeof itemCategorySchema>;

/** Indexed with a post, so that a search in one language finds a post written in the other. */
export const ITEM_CATEGORY_KEYWORDS: Record<
  ItemCategory,
  Record<Language, string>
> = {
  passport: { ar: 'جواز جوازات سفر', en: 'passport passports' },
  documents: {
    ar: 'وثيقة وثائق مستند مستندات بطاقة هوية رخصة',
    en: 'document documents card id licence license',
  },
  wallet: { ar: 'محفظة بوك', en: 'wallet purse' },
  keys: { ar: 'مفتاح مفاتيح', en: 'key keys' },
  phone: { ar: 'هاتف جوال نقال تلفون موبايل', en: 'phone mobile smartphone' },
  electronics: { ar: 'جهاز أجهزة إلكترونيات', en: 'device electronics' },
  bag: { ar: 'حقيبة حقائب شنطة', en: 'bag backpack handbag luggage' },
  jewellery: { ar: 'مجوهرات حلي', en: 'jewellery jewelry' },
  pet: { ar: 'حيوان أليف', en: 'pet animal' },
  other: { ar: '', en: '' },
};
