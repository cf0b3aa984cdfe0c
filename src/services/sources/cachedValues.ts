import * as z from 'zod';
import { parseOrReport, type ParseErrorHandler } from '../parseError';

/** Returns the first segment. The others can hold ids and search text. */
export function getCacheGroup(cacheKey: string): string {
  return cacheKey.split('/')[0];
}

/** Parses each item of a cached list alone, and omits the invalid ones. */
export function createCachedItemsSchema<Item>(
  cacheKey: string,
  itemSchema: z.ZodType<Item>,
  onParseError: ParseErrorHandler,
): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform(items =>
      items
        .map(item => parseCachedValue(cacheKey, itemSchema, item, onParseError))
        .filter(item => item !== undefined),
    );
}

/** Returns undefined for an invalid `value`. */
export function parseCachedValue<Value>(
  cacheKey: string,
  schema: z.ZodType<Value>,
  value: unknown,
  onParseError: ParseErrorHandler,
): Value | undefined {
  const sourceName = `cache/${getCacheGroup(cacheKey)}`;
  return parseOrReport(sourceName, schema, value, onParseError);
}
