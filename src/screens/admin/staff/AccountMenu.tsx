import { useState, type ReactNode } from 'react';
import { formatPhoneNumber } from '../../../../domain/auth/phoneNumber';
import { isolateUserText } from '../../../../domain/text/bidi';
import type { User } from '../../../../domain/users/user';
import OverflowMenu from '../../../components/dialogs/OverflowMenu';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import RevokeRoleDialog from './RevokeRoleDialog';
import RevokeSessionsDialog from './RevokeSessionsDialog';
import { useIsLastAdmin } from './useIsLastAdmin';

interface AccountMenuProps {
  account: User;
}

export default function AccountMenu({ account }: AccountMenuProps): ReactNode {
  const { t } = useLocale();
  const isOwnAccount = useSignedInUser().id === account.id;
  const isLastAdmin = useIsLastAdmin(account.id);
  const [openDialog, setOpenDialog] = useState<'sessions' | 'role' | null>(
    null,
  );
  const dialogProps = { account, onClose: () => setOpenDialog(null) };
  return (
    <>
      <OverflowMenu
        subject={
          account.displayName
            ? isolateUserText(account.displayName)
            : formatPhoneNumber(account.phone)
        }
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
            disabledReason: isLastAdmin ? t('refusals.last-admin') : undefined,
            onPress: () => setOpenDialog('role'),
          },
        ]}
      />
      {openDialog === 'sessions' && <RevokeSessionsDialog {...dialogProps} />}
      {openDialog === 'role' && <RevokeRoleDialog {...dialogProps} />}
    </>
  );
}
