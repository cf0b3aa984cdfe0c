import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ItemCategory } from '../../../domain/lostFound/itemCategory';
import type { PublicPost } from '../../../domain/lostFound/publicPost';
import type { IconName } from '../../components/AppIcon';
import ListThumbnail, {
  LIST_THUMBNAIL_SIZE,
} from '../../components/attachments/ListThumbnail';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import type { ListItemProps } from '../../components/list/PagedList';
import Row from '../../components/Row';
import UserText from '../../components/UserText';
import PostTags from './PostTags';

const ICON_BY_CATEGORY: Record<ItemCategory, IconName> = {
  passport: 'globe-outline',
  documents: 'id-card-outline',
  wallet: 'wallet-outline',
  keys: 'key-outline',
  phone: 'phone-portrait-outline',
  electronics: 'laptop-outline',
  bag: 'bag-handle-outline',
  jewellery: 'diamond-outline',
  pet: 'paw-outline',
  other: 'cube-outline',
};

export default function PostCard({
  item: post,
}: ListItemProps<PublicPost>): ReactNode {
  const navigation = useNavigation();
  const [photo] = post.attachments;
  return (
    <Card
      onPress={() => navigation.navigate('LostFoundPost', { postId: post.id })}
    >
      <Row gap="md">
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
      </Row>
    </Card>
  );
}
