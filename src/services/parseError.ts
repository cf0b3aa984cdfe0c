import type * as z from 'zod';

/** Stored data that does not match its schema. It names a field, never a value or an id. */
export class ParseError extends Error {
  name = 'ParseError';
  /** Such as `complaints/status`. A crash report contains the code and omits the message. */
  readonly code: string;

  constructor(sourceName: string, fieldName: PropertyKey = 'root') {
    super(`source=${sourceName} has an invalid field=${String(fieldName)}`);
    this.code = `${sourceName}/${String(fieldName)}`;
  }
}

export type ParseErrorHandler = (error: ParseError) => void;

/** Returns undefined for an invalid `value`, after passing the failure to `onParseError`. */
export function parseOrReport<Value>(
  sourceName: string,
  schema: z.ZodType<Value>,
  value: unknown,
  onParseError: ParseErrorHandler,
): Value | undefined {
  const { data, error } = schema.safeParse(value);
  if (error) {
    onParseError(new ParseError(sourceName, error.issues[0].path[0]));
  }
  return data;
}
