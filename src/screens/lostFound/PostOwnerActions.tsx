import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  isPostRenewable,
  type LostFoundPost,
} from '../../../domain/lostFound/lostFoundPost';
import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import ModalButton from '../../components/dialogs/ModalButton';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { resolveLostFoundPost } from '../../services/lostFoundService';
import RenewPostButton from './RenewPostButton';

interface PostOwnerActionsProps {
  post: LostFoundPost;
}

export default function PostOwnerActions({
  post,
}: PostOwnerActionsProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const { id: postId, status, title } = post;
  return (
    <>
      {isPostRenewable(post) && <RenewPostButton postId={postId} />}
      <ButtonRow>
        {status === 'open' && (
          <ModalButton variant="primary" label={t('lostFound.resolve')}>
            {closeModal => (
              <ServerActionDialog
                title={t('lostFound.resolveTitle')}
                subject={title}
                message={t('lostFound.resolveMessage')}
                confirmLabel={t('common.confirm')}
                onConfirm={() => resolveLostFoundPost(firebase, { postId })}
                onClose={closeModal}
              />
            )}
          </ModalButton>
        )}
        <AppButton
          variant="secondary"
          isCompact
          icon="chatbubbles-outline"
          label={t('threads.title')}
          onPress={() => navigation.navigate('ThreadList', { postId })}
        />
      </ButtonRow>
    </>
  );
}
