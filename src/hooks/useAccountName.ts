import { isolateLeftToRight } from '../../domain/text/bidi';
import { useLocale } from '../i18n/useLocale';
import { useDependencies } from '../platform/DependenciesContext';
import { createUserSource } from '../services/userService';
import { useRemoteValue } from './useRemoteValue';

/** The current name of an account, for a record that holds only its uid. Empty while loading, and unless the viewer can read it. */
export function useAccountName(userId: string | null): string {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const account = useRemoteValue(
    userId === null ? null : createUserSource(firebase, userId),
  ).value;
  if (!account) {
    return '';
  }
  return account.deleted
    ? t('common.deletedUser')
    : account.displayName || isolateLeftToRight(account.phone);
}
