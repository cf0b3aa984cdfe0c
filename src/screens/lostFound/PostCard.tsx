import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { PublicPost } from '../../../domain/lostFound/publicPost';
import AdaptiveRow from '../../components/AdaptiveRow';
import ListThumbnail, {
  LIST_THUMBNAIL_SIZE,
} from '../../components/attachments/ListThumbnail';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import type { ListItemProps } from '../../components/list/PagedList';
import UserText from '../../components/UserText';
import { ICON_BY_CATEGORY } from './itemCategoryIcons';
import PostTags from './PostTags';

export default function PostCard({
  item: post,
}: ListItemProps<PublicPost>): ReactNode {
  const navigation = useNavigation();
  const [photo] = post.attachments;
  return (
    <Card
      onPress={() => navigation.navigate('LostFoundPost', { postId: post.id })}
    >
      <AdaptiveRow gap="md">
        {photo ? (
          <ListThumbnail photo={photo} />
        ) : (
          <IconTile
            icon={ICON_BY_CATEGORY[post.category ?? 'other']}
            tone="neutral"
            size={LIST_THUMBNAIL_SIZE}
          />
        )}
        <Column isFlexible gap="xs">
          <UserText variant="title" numberOfLines={2}>
            {post.title}
          </UserText>
          <PostTags post={post} />
        </Column>
      </AdaptiveRow>
    </Card>
  );
}
