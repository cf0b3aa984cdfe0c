import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import type { LostFoundPost } from '../../../../domain/lostFound/lostFoundPost';
import AdaptiveRow from '../../../components/AdaptiveRow';
import ListThumbnail from '../../../components/attachments/ListThumbnail';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import type { ListItemProps } from '../../../components/list/PagedList';
import HiddenNotice from '../../../components/moderation/HiddenNotice';
import HideOrRestoreButton from '../../../components/moderation/HideOrRestoreButton';
import UserText from '../../../components/UserText';
import { useOpenTarget } from '../../../hooks/useOpenTarget';

export default function ModeratedContentCard({
  item: content,
}: ListItemProps<Complaint | LostFoundPost>): ReactNode {
  const openTarget = useOpenTarget();
  const contentType = 'refNo' in content ? 'complaint' : 'lostFoundPost';
  const photo = content.attachments.find(
    attachment => attachment.kind === 'photo',
  );
  return (
    <Card
      actions={
        <HideOrRestoreButton contentType={contentType} content={content} />
      }
      onPress={() =>
        openTarget({ targetType: contentType, targetId: content.id })
      }
    >
      <AdaptiveRow gap="md">
        <Column isFlexible>
          <UserText variant="title" numberOfLines={2}>
            {content.title}
          </UserText>
          <UserText variant="secondary" numberOfLines={3}>
            {content.description}
          </UserText>
        </Column>
        {photo && <ListThumbnail photo={photo} />}
      </AdaptiveRow>
      <HiddenNotice content={content} />
    </Card>
  );
}
