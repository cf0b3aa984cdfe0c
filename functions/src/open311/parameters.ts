import type { URLSearchParams } from 'node:url';
import * as z from 'zod';
import { RefusalError } from '../../../domain/refusal';

export type RequestParameters = Record<string, string>;

/** GeoReport treats an empty parameter as absent, and a repeated one as a comma-delimited list. */
export function mergeParameters(
  ...sources: URLSearchParams[]
): RequestParameters {
  const valuesByName = new Map<string, Set<string>>();
  for (const [name, text] of sources.flatMap(source => [...source])) {
    const value = text.trim();
    if (value !== '') {
      const values = valuesByName.get(name) ?? new Set<string>();
      valuesByName.set(name, values.add(value));
    }
  }
  return Object.fromEntries(
    [...valuesByName].map(([name, values]) => [name, [...values].join(',')]),
  );
}

/** Refuses with `invalid-input`, naming the first invalid parameter. */
export function parseParameters<Value>(
  schema: z.ZodType<Value>,
  parameters: RequestParameters,
): Value {
  const result = schema.safeParse(parameters, {
    error: ({ input }) => (input === undefined ? 'It is required' : undefined),
  });
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    const name = String(path[0]);
    const defect = name in parameters ? 'invalid' : 'missing';
    throw new RefusalError('invalid-input', `${name} is ${defect}. ${message}`);
  }
  return result.data;
}

/** An absent list is empty. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item, string>,
  maxItemCount: number,
): z.ZodType<Item[], string | undefined> {
  return z
    .string()
    .default('')
    .transform(text => {
      const items = text.split(',').map(item => item.trim());
      return [...new Set(items)].filter(item => item !== '');
    })
    .pipe(z.array(itemSchema).max(maxItemCount));
}

export const w3cDateTimeSchema = z
  .string()
  // A query string decodes the unescaped `+` of an offset as a space.
  .transform(text => text.replace(/ (?=\d\d:\d\d$)/, '+'))
  // The W3C format can omit the seconds.
  .transform(text => text.replace(/T\d\d:\d\d(?!:)/, '$&:00'))
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'Expected a time with its zone, such as 2027-01-31T08:00:00Z',
    }),
  )
  .transform(text => new Date(text))
  .pipe(z.date().min(new Date('1900-01-01')).max(new Date('9000-01-01')));
