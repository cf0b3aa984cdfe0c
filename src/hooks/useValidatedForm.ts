import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import type { RefusalReason } from '../../domain/refusal';
import { LETTER_OR_DIGIT_FORMAT } from '../../domain/text/textSchema';
import { useLocale } from '../i18n/useLocale';

/** A refinement names its message with `params: { reason }`. */
function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (
    issue.code === 'invalid_format' &&
    issue.format === LETTER_OR_DIGIT_FORMAT
  ) {
    return t('validation.letterOrDigitRequired');
  }
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'number') {
        return t('validation.minValue', { minimum: issue.minimum });
      }
      return issue.minimum === 1
        ? t('validation.required')
        : t('validation.minLength', { count: Number(issue.minimum) });
    case 'too_big':
      return issue.origin === 'string'
        ? t('validation.maxLength', { count: Number(issue.maximum) })
        : t('validation.maxValue', { maximum: issue.maximum });
    case 'custom':
      return issue.params?.reason
        ? t(`refusals.${issue.params.reason as RefusalReason}`)
        : t('validation.invalid');
    default:
      return issue.input === '' ||
        issue.input === null ||
        issue.input === undefined
        ? t('validation.required')
        : t('validation.invalid');
  }
}

/** A form that validates with a schema from `domain/`, as the server does, and translates its errors. */
export function useValidatedForm<
  Input extends FieldValues,
  Output extends FieldValues,
>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useLocale();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => describeIssue(issue, t) }),
  });
}
