import type { ReactNode } from 'react';
import { POST_QUOTA } from '../../../domain/quotas';
import AppButton from '../../components/AppButton';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useRestrictionText } from '../../hooks/useRestrictionText';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { renewLostFoundPost } from '../../services/lostFoundService';

interface RenewPostButtonProps {
  postId: string;
}

export default function RenewPostButton({
  postId,
}: RenewPostButtonProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const restrictionText = useRestrictionText(POST_QUOTA);
  const renewAction = useServerAction(async () => {
    await renewLostFoundPost(firebase, { postId });
    showMessage('success', t('lostFound.renewed'));
  });
  const isRestricted = restrictionText !== null && !renewAction.isPending;
  return (
    <>
      {isRestricted && <InlineNotice tone="danger" text={restrictionText} />}
      <AppButton
        isCompact
        icon="refresh"
        label={t('lostFound.renew')}
        isDisabled={isRestricted}
        isPending={renewAction.isPending}
        onPress={renewAction.execute}
      />
    </>
  );
}
