import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { PublicPost } from '../../../domain/lostFound/publicPost';
import AppButton from '../../components/AppButton';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useOptionalUser, useRequireSignIn } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createEnquiryThreadSource } from '../../services/threadService';

interface MessageOwnerButtonProps {
  post: PublicPost;
  onStartEnquiry(): void;
}

export default function MessageOwnerButton({
  post,
  onStartEnquiry,
}: MessageOwnerButtonProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const user = useOptionalUser();
  const requireSignIn = useRequireSignIn();
  const thread = useRemoteValue(
    user && createEnquiryThreadSource(firebase, user.id, post.id),
  ).value?.[0];
  if (thread) {
    return (
      <AppButton
        icon="chatbubbles-outline"
        label={t('threads.open')}
        onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      />
    );
  }
  return (
    <>
      {post.status !== 'open' && (
        <InlineNotice tone="neutral" text={t('refusals.post-not-open')} />
      )}
      <AppButton
        icon="chatbubble-outline"
        label={t('lostFound.messageOwner')}
        isDisabled={post.status !== 'open'}
        onPress={() => requireSignIn(onStartEnquiry)}
      />
    </>
  );
}
