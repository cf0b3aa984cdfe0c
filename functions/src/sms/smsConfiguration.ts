import * as z from 'zod';
import { SmsRejectedError } from './attemptSms';

export const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

const PHONE_PLACEHOLDERS = ['phone', 'phoneDigits'] as const;
const TEXT_PLACEHOLDERS = ['text', 'textUtf16Hex'] as const;
const placeholderSchema = z.enum([...PHONE_PLACEHOLDERS, ...TEXT_PLACEHOLDERS]);

export type Placeholder = z.infer<typeof placeholderSchema>;

function hasValidPlaceholders(parameters: unknown): boolean {
  const names = Array.from(
    JSON.stringify(parameters).matchAll(PLACEHOLDER_PATTERN),
    ([, name]) => name,
  );
  return (
    names.every(name => placeholderSchema.safeParse(name).success) &&
    PHONE_PLACEHOLDERS.some(name => names.includes(name)) &&
    TEXT_PLACEHOLDERS.some(name => names.includes(name))
  );
}

function isRegularExpression(pattern: string): boolean {
  try {
    RegExp(pattern);
    return true;
  } catch {
    return false;
  }
}

const smsConfigurationSchema = z
  .strictObject({
    method: z.enum(['GET', 'POST', 'PUT']),
    // Cleartext is accepted only where the request cannot leave the machine.
    url: z
      .url()
      .regex(
        /^(https:\/\/[^/?@]+|http:\/\/127\.0\.0\.1(:\d+)?)([/?]|$)/,
        'must use https and contain no user name',
      ),
    headers: z
      .record(
        z.string().regex(/^[\w-]+$/),
        z.string().regex(/^[ -~]*$/, 'must be one line of ASCII'),
      )
      .default({}),
    encoding: z.enum(['json', 'form', 'query']),
    parameters: z
      .record(z.string(), z.json())
      .refine(
        hasValidPlaceholders,
        'must contain {{phone}} or {{phoneDigits}}, {{text}} or {{textUtf16Hex}}, and no other placeholder',
      ),
    successPattern: z
      .string()
      .refine(isRegularExpression, 'must be a regular expression'),
  })
  .refine(({ method, encoding }) => method !== 'GET' || encoding === 'query', {
    path: ['encoding'],
    message: 'must be query for method=GET',
  })
  .refine(
    ({ encoding, parameters }) =>
      encoding === 'json' ||
      Object.values(parameters).every(value => typeof value !== 'object'),
    { path: ['parameters'], message: 'can be nested only for encoding=json' },
  );

/** The value of the `SMS_GATEWAY` secret. */
export type SmsConfiguration = z.infer<typeof smsConfigurationSchema>;

/** The message of a `SyntaxError` quotes its input, which holds the credentials. */
function parseSecretJson(json: string): unknown {
  try {
    return JSON.parse(json.trim());
  } catch {
    throw new SmsRejectedError('SMS_GATEWAY is not valid JSON');
  }
}

/** Throws an `SmsRejectedError` that names the invalid field, without its value. */
export function parseSmsConfiguration(json: string): SmsConfiguration {
  const result = smsConfigurationSchema.safeParse(parseSecretJson(json));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new SmsRejectedError(
      `${['SMS_GATEWAY', ...path].join('.')}: ${message}`,
    );
  }
  return result.data;
}
