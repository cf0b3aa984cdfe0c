import { findRetryTime, type RateLimit } from '../../domain/rateLimit';
import { formatSuspensionReason } from '../i18n/formatSuspensionReason';
import { useLocale } from '../i18n/useLocale';
import { useDependencies } from '../platform/DependenciesContext';
import { createQuotaUsageSource } from '../services/quotaService';
import { useErrorText } from './useErrorText';
import { useRemoteValue } from './useRemoteValue';
import { useLiveServerTime } from './useServerTime';
import { useOptionalUser } from './useSession';

/** Shows a suspended user the reason and what they can still do. Returns null for any other user. */
export function useSuspensionText(): string | null {
  const { t } = useLocale();
  const user = useOptionalUser();
  return user?.suspended
    ? t('moderation.ownSuspensionNotice', {
        reason: formatSuspensionReason(user, t),
      })
    : null;
}

/** Returns null while the usage is unknown, so that a slow connection delays no form. */
export function useQuotaText(quota?: RateLimit): string | null {
  const { firebase } = useDependencies();
  const { describeRefusal } = useErrorText();
  const user = useOptionalUser();
  // The restriction ends without a change to the usage document.
  const now = useLiveServerTime();
  const usage = useRemoteValue(
    user && quota ? createQuotaUsageSource(firebase, user.id, quota) : null,
  ).value?.[0];
  const retryAt = quota && usage && findRetryTime(quota, usage.usedAt, now);
  return retryAt ? describeRefusal({ reason: quota.reason, retryAt }) : null;
}

/** Returns why the server would refuse a write that counts against `quota`, or null. */
export function useRestrictionText(
  quota?: RateLimit,
  { isAllowedWhenSuspended = false } = {},
): string | null {
  const suspensionText = useSuspensionText();
  const quotaText = useQuotaText(quota);
  return isAllowedWhenSuspended ? quotaText : (suspensionText ?? quotaText);
}
