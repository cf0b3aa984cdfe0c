import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COMPLAINT_SUPPORT_QUOTA } from '../../../../domain/quotas';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ModalButton from '../../../components/dialogs/ModalButton';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import InlineNotice from '../../../components/feedback/InlineNotice';
import {
  useRemoteValue,
  type RemoteValue,
} from '../../../hooks/useRemoteValue';
import { useReplaceScreen } from '../../../hooks/useReplaceScreen';
import { useQuotaText } from '../../../hooks/useRestrictionText';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import type { NearbyComplaints } from '../../../services/nearbyComplaintService';
import {
  createOwnPublicComplaintsSource,
  setComplaintSupport,
} from '../../../services/publicComplaintService';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { getServerTime } from '../../../utils/serverClock';
import DuplicateSearchStatus from './DuplicateSearchStatus';
import SimilarComplaintRow from './SimilarComplaintRow';
import type { WizardStepProps } from './useWizard';

const MAX_SUGGESTION_COUNT = 3;

interface DuplicateSuggestionsProps extends WizardStepProps {
  search: RemoteValue<NearbyComplaints>;
}

/** A pending or failed search never blocks the wizard. */
export default function DuplicateSuggestions({
  wizard: { draft, changeDraft },
  search,
}: DuplicateSuggestionsProps): ReactNode {
  const { t } = useLocale();
  const replaceScreen = useReplaceScreen();
  const { firebase } = useDependencies();
  const [isExpanded, setIsExpanded] = useState(false);
  const duplicates = search.value?.items ?? [];
  const ownComplaints = useRemoteValue(
    duplicates.length > 0
      ? createOwnPublicComplaintsSource(firebase, draft.userId)
      : null,
  );
  const quotaText = useQuotaText(
    duplicates.length > 0 ? COMPLAINT_SUPPORT_QUOTA : undefined,
  );

  async function supportDuplicateComplaint(complaintId: string): Promise<void> {
    await setComplaintSupport(firebase, {
      complaintId,
      hasComplaintSupport: true,
    });
    replaceScreen('PublicComplaint', { complaintId });
    changeDraft({
      supportedComplaintId: complaintId,
      retainedAt: getServerTime(),
    });
  }

  function renderAction(complaintId: string, title: string): ReactNode {
    // The server refuses support for the user's own complaint.
    if (!ownComplaints.value && !ownComplaints.error) {
      return null;
    }
    if (ownComplaints.value?.some(({ id }) => id === complaintId)) {
      return <AppText variant="label">{t('publicComplaints.yours')}</AppText>;
    }
    return (
      <ModalButton
        icon="thumbs-up-outline"
        label={t('wizard.supportInstead')}
        isDisabled={quotaText !== null}
      >
        {closeModal => (
          <ServerActionDialog
            title={t('wizard.supportInstead')}
            subject={title}
            message={t('wizard.supportInsteadMessage')}
            confirmLabel={t('publicComplaints.support')}
            onConfirm={() => supportDuplicateComplaint(complaintId)}
            onClose={closeModal}
          />
        )}
      </ModalButton>
    );
  }

  if (!search.value) {
    return <DuplicateSearchStatus search={search} />;
  }
  const suggestions = duplicates.slice(
    0,
    isExpanded ? MAX_SUGGESTION_COUNT : 1,
  );
  return (
    duplicates.length > 0 && (
      <Column gap="xs" style={styles.panel}>
        <AppText role="heading" variant="label" color="primaryText">
          {t('wizard.duplicatesHeading')}
        </AppText>
        {quotaText !== null && <InlineNotice text={quotaText} />}
        {suggestions.map(complaint => (
          <Column key={complaint.id} gap="sm">
            <SimilarComplaintRow complaint={complaint} />
            {draft.channel === 'app' &&
              renderAction(complaint.id, complaint.title)}
          </Column>
        ))}
        {!isExpanded && duplicates.length > 1 && (
          <AppButton
            variant="link"
            label={t('common.showMore')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primarySurface,
  },
});
