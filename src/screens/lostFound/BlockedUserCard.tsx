import type { ReactNode } from 'react';
import type { UserBlock } from '../../../domain/threads/userBlock';
import AdaptiveRow from '../../components/AdaptiveRow';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ModalButton from '../../components/dialogs/ModalButton';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import type { ListItemProps } from '../../components/list/PagedList';
import UserText from '../../components/UserText';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { unblockUser } from '../../services/threadService';

export default function BlockedUserCard({
  item: { blockedUserId, blockedUserName, postTitle, createdAt, expiresAt },
}: ListItemProps<UserBlock>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  // The date of an inherited block would reveal when the number registered again.
  const isInherited = expiresAt !== undefined;
  const name =
    blockedUserName ??
    t(isInherited ? 'common.deletedUser' : 'threads.postOwner');
  return (
    <Card>
      <AdaptiveRow gap="md">
        <Column isFlexible>
          <UserText variant="title">{name}</UserText>
          {postTitle !== null && (
            <UserText variant="secondary" numberOfLines={1}>
              {postTitle}
            </UserText>
          )}
          {!isInherited && (
            <AppText variant="secondary">
              {t('threads.blockedOn', {
                date: formatInstant(createdAt, 'date', language),
              })}
            </AppText>
          )}
        </Column>
        <ModalButton label={t('threads.unblock')}>
          {closeModal => (
            <ServerActionDialog
              isAllowedWhenSuspended
              title={t('threads.unblockTitle')}
              subject={name}
              message={t('threads.unblockMessage')}
              confirmLabel={t('threads.unblock')}
              onConfirm={() => unblockUser(firebase, { blockedUserId })}
              onClose={closeModal}
            />
          )}
        </ModalButton>
      </AdaptiveRow>
    </Card>
  );
}
