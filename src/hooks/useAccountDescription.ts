import { formatPhoneNumber } from '../../domain/auth/phoneNumber';
import { isolateUserText } from '../../domain/text/bidi';
import type { RoleAssignment, User } from '../../domain/users/user';
import { useLocale } from '../i18n/useLocale';
import { useCatalogueNames } from './useGovernorate';

interface AccountDescription {
  /** Such as "Officer · Roads". */
  formatRole(assignment: RoleAssignment): string;
  /** The name, number and current role on a line each, for a confirmation's `subject`. */
  formatAccountWithRole(account: User): string;
}

export function useAccountDescription(): AccountDescription {
  const { t } = useLocale();
  const { getDepartmentName } = useCatalogueNames();

  function formatRole({ role, departmentId }: RoleAssignment): string {
    const roleName = t(`staff.role.${role}`);
    return departmentId === null
      ? roleName
      : `${roleName} · ${getDepartmentName(departmentId)}`;
  }

  return {
    formatRole,
    formatAccountWithRole: account =>
      [
        isolateUserText(account.displayName || t('staff.notSignedIn')),
        formatPhoneNumber(account.phone),
        t('staff.currentRole', { role: formatRole(account) }),
      ].join('\n'),
  };
}
