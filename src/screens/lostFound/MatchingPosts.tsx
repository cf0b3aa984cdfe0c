import type { ReactNode } from 'react';
import type { PublicPost } from '../../../domain/lostFound/publicPost';
import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createMatchingPostsSource } from '../../services/postMatchingService';
import { useStores } from '../../stores/StoresContext';
import PostCard from './PostCard';

interface MatchingPostsProps {
  post: PublicPost;
}

/** A suggestion, so it renders nothing while loading, after a failure and without a match. */
export default function MatchingPosts({ post }: MatchingPostsProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { reportError } = useStores();
  const { value: matches = [] } = useRemoteValue(
    createMatchingPostsSource(firebase, post, reportError),
  );
  if (matches.length === 0) {
    return null;
  }
  return (
    <Panel color="primarySurface">
      <AppText role="heading" variant="title">
        {t(`lostFound.matchesTitle.${post.type}`)}
      </AppText>
      {matches.map(match => (
        <PostCard key={match.id} item={match} />
      ))}
    </Panel>
  );
}
