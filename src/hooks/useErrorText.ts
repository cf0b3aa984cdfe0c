import { MINUTE_MS } from '../../domain/dateTime';
import { RefusalError, type RefusalDetails } from '../../domain/refusal';
import { formatInstant } from '../i18n/formatDates';
import { useLocale } from '../i18n/useLocale';
import { NetworkError, ServerError } from '../services/errors';

interface ErrorText {
  describeRefusal(refusal: RefusalDetails): string;
  describeError(error: unknown): string;
}

/** The displayed time has no seconds, so it is rounded up to one at which a retry succeeds. */
function roundUpToMinute(isoInstant: string): Date {
  return new Date(Math.ceil(Date.parse(isoInstant) / MINUTE_MS) * MINUTE_MS);
}

export function useErrorText(): ErrorText {
  const { t, language } = useLocale();

  function describeRefusal({
    reason,
    retryAt,
    defect,
  }: RefusalDetails): string {
    if (defect) {
      return t(`boundaries.defect.${defect}`);
    }
    return t(`refusals.${reason}`, {
      retryAt:
        retryAt &&
        formatInstant(roundUpToMinute(retryAt), 'dateTime', language),
    });
  }

  function describeError(error: unknown): string {
    if (error instanceof RefusalError) {
      return describeRefusal(error.details);
    }
    if (error instanceof ServerError) {
      return t('refusals.server-error');
    }
    return t(
      error instanceof NetworkError
        ? 'common.networkError'
        : 'common.unexpectedError',
    );
  }

  return { describeRefusal, describeError };
}
