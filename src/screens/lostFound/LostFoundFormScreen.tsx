import type { ReactNode } from 'react';
import OpenServiceGate from '../../components/layout/OpenServiceGate';
import RemoteScreen from '../../components/layout/RemoteScreen';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { createPostSource } from '../../services/lostFoundService';
import PostForm from './PostForm';

export default function LostFoundFormScreen({
  route: { params },
}: AppScreenProps<'LostFoundForm'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const title = t(
    'postId' in params ? 'lostFound.editPost' : 'lostFound.newPost',
  );
  return (
    <OpenServiceGate title={title}>
      {settings =>
        'postId' in params ? (
          <RemoteScreen
            title={title}
            source={createPostSource(firebase, params.postId)}
          >
            {post => <PostForm settings={settings} post={post} />}
          </RemoteScreen>
        ) : (
          <PostForm settings={settings} type={params.type} post={null} />
        )
      }
    </OpenServiceGate>
  );
}
