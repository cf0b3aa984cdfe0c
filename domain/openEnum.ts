import * as z from 'zod';

/** For a set that a later server version can extend: any other string becomes `unknown`. */
export function createOpenEnumSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value | 'unknown', string> {
  return z
    .string()
    .transform(text => values.find(value => value === text) ?? 'unknown');
}
