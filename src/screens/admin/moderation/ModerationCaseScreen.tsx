import type { ReactNode } from 'react';
import RemoteContent from '../../../components/feedback/RemoteContent';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createCaseItemSource,
  createCaseSource,
} from '../../../services/moderationService';
import CaseActions from './CaseActions';
import CaseDetails from './CaseDetails';

export default function ModerationCaseScreen({
  route,
}: AppScreenProps<'ModerationCase'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const remoteCase = useRemoteValue(
    createCaseSource(firebase, route.params.caseId),
  );
  const moderationCase = remoteCase.value;
  const remoteItem = useRemoteValue(
    moderationCase ? createCaseItemSource(firebase, moderationCase) : null,
  );
  const item = remoteItem.value;
  const hasActions =
    moderationCase && (item || moderationCase.status === 'open');
  return (
    <ScreenLayout
      title={t('moderation.case.title')}
      footer={
        hasActions && (
          <CaseActions moderationCase={moderationCase} item={item} />
        )
      }
    >
      <RemoteContent remoteValue={remoteCase}>
        {loadedCase => (
          <CaseDetails moderationCase={loadedCase} remoteItem={remoteItem} />
        )}
      </RemoteContent>
    </ScreenLayout>
  );
}
