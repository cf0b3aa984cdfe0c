import type { ReactNode } from 'react';
import { formatPhoneNumber } from '../../../../domain/auth/phoneNumber';
import type { RoleAssignment, User } from '../../../../domain/users/user';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useAccountDescription } from '../../../hooks/useAccountDescription';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useOpenComplaintsWarning } from '../../../hooks/useOpenComplaintsWarning';
import { useLocale } from '../../../i18n/useLocale';

export interface RoleChange extends RoleAssignment {
  /** E.164. */
  phone: string;
  /** Null if no account has the number. */
  account: User | null;
  saveChange(): Promise<void>;
}

interface RoleChangeDialogProps {
  change: RoleChange;
  onClose(): void;
}

export default function RoleChangeDialog({
  change: { phone, account, role, departmentId, saveChange },
  onClose,
}: RoleChangeDialogProps): ReactNode {
  const { t } = useLocale();
  const { formatAccountWithRole } = useAccountDescription();
  const { getDepartmentName } = useCatalogueNames();
  const isDemotion = account?.role === 'admin' && role !== 'admin';
  const warning = useOpenComplaintsWarning(
    account && account.departmentId !== departmentId
      ? account.departmentId
      : null,
    account?.id,
  );
  return (
    <ServerActionDialog
      isDestructive={isDemotion}
      title={t('staff.confirmTitle')}
      subject={
        account
          ? formatAccountWithRole(account)
          : `${formatPhoneNumber(phone)}\n${t('staff.noAccount')}`
      }
      message={
        departmentId === null
          ? t('staff.adminGrant')
          : t('staff.officerGrant', {
              department: getDepartmentName(departmentId),
            })
      }
      confirmLabel={t('staff.confirmRole')}
      cancelLabel={t('common.keepEditing')}
      isConfirmDisabled={warning.isLoading}
      onConfirm={saveChange}
      onClose={onClose}
    >
      {isDemotion && <InlineNotice tone="danger" text={t('staff.demotion')} />}
      {warning.notice}
    </ServerActionDialog>
  );
}
