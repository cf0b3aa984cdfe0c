import { useState, type ReactNode } from 'react';
import type { User } from '../../../../domain/users/user';
import OverflowMenu from '../../../components/dialogs/OverflowMenu';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import { formatAccountName } from './formatAccountName';
import RevokeRoleDialog from './RevokeRoleDialog';
import RevokeSessionsDialog from './RevokeSessionsDialog';

interface AccountMenuProps {
  account: User;
}

export default function AccountMenu({ account }: AccountMenuProps): ReactNode {
  const { t } = useLocale();
  const isOwnAccount = useSignedInUser().id === account.id;
  const [openDialog, setOpenDialog] = useState<'sessions' | 'role' | null>(
    null,
  );
  const dialogProps = { account, onClose: () => setOpenDialog(null) };
  return (
    <>
      <OverflowMenu
        subject={formatAccountName(account)}
        items={[
          !isOwnAccount && {
            label: t('staff.signOutDevices'),
            icon: 'log-out-outline',
            onPress: () => setOpenDialog('sessions'),
          },
          account.role !== 'citizen' && {
            label: t('staff.revoke'),
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: () => setOpenDialog('role'),
          },
        ]}
      />
      {openDialog === 'sessions' && <RevokeSessionsDialog {...dialogProps} />}
      {openDialog === 'role' && <RevokeRoleDialog {...dialogProps} />}
    </>
  );
}
