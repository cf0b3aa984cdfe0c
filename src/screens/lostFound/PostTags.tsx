import type { ReactNode } from 'react';
import { getPostDisplayStatus } from '../../../domain/lostFound/lostFoundPost';
import {
  isFullPost,
  type PublicPost,
} from '../../../domain/lostFound/publicPost';
import DistrictMetadataItem from '../../components/districts/DistrictMetadataItem';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import StatusChip from '../../components/StatusChip';
import { formatCalendarDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { ICON_BY_CATEGORY } from './itemCategoryIcons';

interface PostTagsProps {
  post: PublicPost;
}

export default function PostTags({ post }: PostTagsProps): ReactNode {
  const { t, language } = useLocale();
  const status = getPostDisplayStatus(post);
  return (
    <Row isWrapping>
      <StatusChip
        tone={post.type === 'lost' ? 'primary' : 'success'}
        label={t(`lostFound.tag.${post.type}`)}
      />
      {status !== 'open' && (
        <StatusChip
          tone="neutralStrong"
          label={t(`lostFound.status.${status}`)}
        />
      )}
      {isFullPost(post) && post.hidden && (
        <StatusChip
          tone="neutral"
          icon="eye-off"
          label={t('moderation.hidden')}
        />
      )}
      {post.category && post.category !== 'other' && (
        <MetadataItem
          icon={ICON_BY_CATEGORY[post.category]}
          text={t(`lostFound.category.${post.category}`)}
        />
      )}
      <MetadataItem
        icon="calendar-outline"
        text={formatCalendarDate(post.itemDate, 'date', language)}
      />
      <DistrictMetadataItem districtId={post.districtId} />
    </Row>
  );
}
