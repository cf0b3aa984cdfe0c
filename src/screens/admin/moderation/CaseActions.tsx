import type { ReactNode } from 'react';
import {
  countReports,
  type ModerationCase,
} from '../../../../domain/moderation/moderationCase';
import AppButton from '../../../components/AppButton';
import ButtonRow from '../../../components/ButtonRow';
import HideOrRestoreButton from '../../../components/moderation/HideOrRestoreButton';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  dismissAbuseReports,
  type CaseItem,
} from '../../../services/moderationService';

interface CaseActionsProps {
  moderationCase: ModerationCase;
  item: CaseItem | null | undefined;
}

export default function CaseActions({
  moderationCase,
  item,
}: CaseActionsProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const { id, targetType, status } = moderationCase;
  const reportCount = countReports(moderationCase);
  const dismissAction = useServerAction(async () => {
    await dismissAbuseReports(firebase, {
      targetId: id,
      seenReportCount: reportCount,
    });
    showMessage('success', t('moderation.case.wasClosed'));
  });
  const isPrivate = item && 'isPublic' in item && !item.isPublic;
  return (
    <ButtonRow>
      {item && !isPrivate && targetType !== 'message' && (
        <HideOrRestoreButton contentType={targetType} content={item} />
      )}
      {status === 'open' && (
        <AppButton
          isCompact
          variant="secondary"
          label={t('moderation.dismiss')}
          isPending={dismissAction.isPending}
          onPress={dismissAction.execute}
        />
      )}
    </ButtonRow>
  );
}
