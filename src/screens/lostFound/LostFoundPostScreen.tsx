import { useState, type ReactNode } from 'react';
import { isRefusal } from '../../../domain/refusal';
import AttachmentGallery from '../../components/attachments/AttachmentGallery';
import AttachmentThumbnail from '../../components/attachments/AttachmentThumbnail';
import ButtonRow from '../../components/ButtonRow';
import DeleteButton from '../../components/dialogs/DeleteButton';
import RemoteContent from '../../components/feedback/RemoteContent';
import IconButton from '../../components/IconButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import MapThumbnail from '../../components/map/MapThumbnail';
import HiddenNotice from '../../components/moderation/HiddenNotice';
import HideOrRestoreButton from '../../components/moderation/HideOrRestoreButton';
import ReportButton from '../../components/moderation/ReportButton';
import SuspendAuthorButton from '../../components/moderation/SuspendAuthorButton';
import SectionHeading from '../../components/SectionHeading';
import ShareButton from '../../components/ShareButton';
import UserText from '../../components/UserText';
import { useOptionalUser, useViewerRole } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { deleteLostFoundPost } from '../../services/lostFoundService';
import EnquirySheet from './EnquirySheet';
import MatchingPosts from './MatchingPosts';
import MessageOwnerButton from './MessageOwnerButton';
import PostOwnerActions from './PostOwnerActions';
import PostTags from './PostTags';
import { usePost } from './usePost';

export default function LostFoundPostScreen({
  navigation,
  route,
}: AppScreenProps<'LostFoundPost'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const userId = useOptionalUser()?.id;
  const role = useViewerRole();
  const { postId } = route.params;
  const { remotePost, fullPost } = usePost(postId);
  const ownPost = fullPost?.userId === userId ? fullPost : null;
  // Held here, because the footer is mounted again when a guest signs in.
  const [isEnquiring, setIsEnquiring] = useState(false);
  const isEnquirer =
    role === 'guest' || (role === 'citizen' && fullPost === null);
  const isMissing =
    remotePost.value === null ||
    isRefusal(remotePost.error, 'permission-denied');

  function renderFooter(): ReactNode {
    if (ownPost) {
      return role === 'citizen' && <PostOwnerActions post={ownPost} />;
    }
    if (fullPost && role === 'admin') {
      return (
        <ButtonRow>
          <HideOrRestoreButton contentType="lostFoundPost" content={fullPost} />
          <SuspendAuthorButton
            userId={fullPost.userId}
            contentId={fullPost.id}
          />
        </ButtonRow>
      );
    }
    return isEnquirer && remotePost.value ? (
      <MessageOwnerButton
        post={remotePost.value}
        onStartEnquiry={() => setIsEnquiring(true)}
      />
    ) : null;
  }

  return (
    <ScreenLayout
      title={t('lostFound.detailTitle')}
      action={
        <>
          {remotePost.value && !fullPost?.hidden && (
            <ShareButton
              itemType="posts"
              itemId={postId}
              title={remotePost.value.title}
            />
          )}
          {role === 'citizen' && ownPost?.status === 'open' && (
            <IconButton
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('LostFoundForm', { postId })}
            />
          )}
          {isEnquirer && !isMissing && (
            <ReportButton target={{ type: 'lostFoundPost', id: postId }} />
          )}
        </>
      }
      footer={renderFooter()}
    >
      <RemoteContent remoteValue={remotePost}>
        {post => (
          <ScrollContent>
            {fullPost && <HiddenNotice content={fullPost} />}
            {role === 'citizen' && fullPost?.status === 'open' && (
              <MatchingPosts post={post} />
            )}
            {post.attachments.length === 1 && (
              <AttachmentThumbnail
                attachment={post.attachments[0]}
                label={t('media.photoNumber', { photoNumber: 1 })}
              />
            )}
            {post.attachments.length > 1 && (
              <AttachmentGallery attachments={post.attachments} />
            )}
            <PostTags post={post} />
            <UserText role="heading" variant="headline">
              {post.title}
            </UserText>
            <UserText selectable>{post.description}</UserText>
            <SectionHeading title={t('common.location')} />
            <MapThumbnail lat={post.lat} lng={post.lng} />
            {ownPost && (
              <DeleteButton
                isAllowedWhenSuspended
                isClosingScreen
                name={post.title}
                message={t('lostFound.deleteMessage')}
                onDelete={() => deleteLostFoundPost(firebase, { postId })}
              />
            )}
          </ScrollContent>
        )}
      </RemoteContent>
      {isEnquiring && isEnquirer && (
        <EnquirySheet postId={postId} onClose={() => setIsEnquiring(false)} />
      )}
    </ScreenLayout>
  );
}
