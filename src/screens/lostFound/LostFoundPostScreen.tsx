import { useState, type ReactNode } from 'react';
import { isRefusal } from '../../../domain/refusal';
import AttachmentGallery from '../../components/attachments/AttachmentGallery';
import AttachmentThumbnail from '../../components/attachments/AttachmentThumbnail';
import ButtonRow from '../../components/ButtonRow';
import RemoteContent from '../../components/feedback/RemoteContent';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import MapThumbnail from '../../components/map/MapThumbnail';
import HiddenNotice from '../../components/moderation/HiddenNotice';
import HideOrRestoreButton from '../../components/moderation/HideOrRestoreButton';
import ReportButton from '../../components/moderation/ReportButton';
import SuspendAuthorButton from '../../components/moderation/SuspendAuthorButton';
import SectionHeading from '../../components/SectionHeading';
import UserText from '../../components/UserText';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useOptionalUser, useViewerRole } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createPostSource } from '../../services/lostFoundService';
import EnquirySheet from './EnquirySheet';
import MessageOwnerButton from './MessageOwnerButton';
import PostOwnerActions from './PostOwnerActions';
import PostTags from './PostTags';

export default function LostFoundPostScreen({
  route,
}: AppScreenProps<'LostFoundPost'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const userId = useOptionalUser()?.id;
  const role = useViewerRole();
  const { postId } = route.params;
  const remotePost = useRemoteValue(createPostSource(firebase, postId));
  // Held here, because the footer is mounted again when a guest signs in.
  const [isEnquiring, setIsEnquiring] = useState(false);
  const isEnquirer =
    role === 'guest' ||
    (role === 'citizen' && remotePost.value?.userId !== userId);
  const isMissing =
    remotePost.value === null ||
    isRefusal(remotePost.error, 'permission-denied');

  function renderFooter(): ReactNode {
    const post = remotePost.value;
    if (post && post.userId === userId) {
      return <PostOwnerActions post={post} />;
    }
    if (!post || role === 'officer') {
      return null;
    }
    if (role === 'admin') {
      return (
        <ButtonRow>
          <HideOrRestoreButton contentType="lostFoundPost" content={post} />
          <SuspendAuthorButton userId={post.userId} />
        </ButtonRow>
      );
    }
    return (
      <MessageOwnerButton
        post={post}
        onStartEnquiry={() => setIsEnquiring(true)}
      />
    );
  }

  return (
    <ScreenLayout
      title={t('lostFound.detailTitle')}
      action={
        isEnquirer &&
        !isMissing && (
          <ReportButton target={{ type: 'lostFoundPost', id: postId }} />
        )
      }
      footer={renderFooter()}
    >
      <RemoteContent remoteValue={remotePost}>
        {post => (
          <ScrollContent>
            <HiddenNotice content={post} />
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
          </ScrollContent>
        )}
      </RemoteContent>
      {isEnquiring && isEnquirer && (
        <EnquirySheet postId={postId} onClose={() => setIsEnquiring(false)} />
      )}
    </ScreenLayout>
  );
}
