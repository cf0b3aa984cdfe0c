import type { ModerationState } from '../../../domain/moderation/moderationState';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  setComplaintHidden,
  setLostFoundPostHidden,
} from '../../services/moderationService';

export interface ModeratedContent {
  contentType: 'complaint' | 'lostFoundPost';
  contentId: string;
}

type SetContentHidden = (
  content: ModeratedContent,
  change: ModerationState,
) => Promise<void>;

export function useSetContentHidden(): SetContentHidden {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  return async ({ contentType, contentId }, change) => {
    await (contentType === 'complaint'
      ? setComplaintHidden(firebase, { ...change, complaintId: contentId })
      : setLostFoundPostHidden(firebase, { ...change, postId: contentId }));
    showMessage(
      'success',
      t(change.hidden ? 'moderation.wasHidden' : 'moderation.wasRestored'),
    );
  };
}
