import { parseArgs } from 'node:util';
import * as z from 'zod';
import { languageSchema } from '../../domain/language';
import { ScriptError } from '../../scripts/runScript';

const optionsSchema = z.object({
  attach: z.boolean().default(false),
  concurrency: z.coerce.number().int().positive().default(3),
  data: z.enum(['demo', 'empty', 'longest']).default('demo'),
  language: languageSchema.optional(),
  only: z.string().default(''),
  width: z.coerce.number().int().positive().default(390),
});

export type ScreenshotOptions = z.infer<typeof optionsSchema>;

export function parseScreenshotOptions(args: string[]): ScreenshotOptions {
  const { values } = parseArgs({
    args,
    options: {
      attach: { type: 'boolean' },
      concurrency: { type: 'string' },
      data: { type: 'string' },
      language: { type: 'string' },
      only: { type: 'string' },
      width: { type: 'string' },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) {
    throw new ScriptError(z.prettifyError(result.error));
  }
  return result.data;
}
