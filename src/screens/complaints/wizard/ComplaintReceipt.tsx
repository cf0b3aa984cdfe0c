import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import ButtonRow from '../../../components/ButtonRow';
import Column from '../../../components/Column';
import IconTile from '../../../components/IconTile';
import LabelledValue from '../../../components/LabelledValue';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import Panel from '../../../components/Panel';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useScreenReaderMessage } from '../../../hooks/useScreenReaderMessage';
import { formatDueDate } from '../../../i18n/formatDueDate';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createComplaintSource } from '../../../services/complaintService';
import type { DraftSubmission } from '../../../stores/drafts/draftStore';
import { spacing } from '../../../theme/metrics';

interface ComplaintReceiptProps {
  submission: DraftSubmission;
  onViewComplaint(): void;
}

export default function ComplaintReceipt({
  submission: { complaintId, refNo },
  onViewComplaint,
}: ComplaintReceiptProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase, clipboard, fileSharing } = useDependencies();
  const { getDepartmentName } = useCatalogueNames();
  const showMessage = useFlashMessage();
  const complaint = useRemoteValue(
    createComplaintSource(firebase, complaintId),
  ).value;
  const shareAction = useAsyncAction(() =>
    fileSharing.shareText(t('wizard.shareMessage', { refNo })),
  );
  useScreenReaderMessage(t('wizard.submittedTitle'));

  function copyRefNo(): void {
    clipboard.copyText(refNo);
    showMessage('success', t('wizard.copied'));
  }

  return (
    <ScreenLayout
      title={t('complaints.newComplaint')}
      footer={
        <AppButton
          label={t('wizard.viewComplaint')}
          onPress={onViewComplaint}
        />
      }
    >
      <ScrollContent>
        <Column gap="sm" style={styles.confirmation}>
          <IconTile icon="checkmark" tone="success" size={80} isRound />
          <AppText role="heading" variant="headline" isCentered>
            {t('wizard.submittedTitle')}
          </AppText>
          <AppText isCentered>{t('wizard.submittedMessage')}</AppText>
        </Column>
        <Panel color="primarySurface">
          <Column>
            <AppText variant="secondary" isCentered>
              {t('complaints.refNo')}
            </AppText>
            <AppText
              variant="headline"
              isCentered
              selectable
              adjustsFontSizeToFit
              numberOfLines={1}
            >
              {isolateLeftToRight(refNo)}
            </AppText>
          </Column>
          <ButtonRow>
            <AppButton
              variant="secondary"
              isCompact
              icon="copy-outline"
              label={t('wizard.copy')}
              onPress={copyRefNo}
            />
            <AppButton
              variant="secondary"
              isCompact
              icon="share-social-outline"
              label={t('wizard.share')}
              onPress={shareAction.execute}
            />
          </ButtonRow>
        </Panel>
        {complaint && (
          <Panel color="background">
            <LabelledValue
              label={t('common.department')}
              value={getDepartmentName(complaint.departmentId)}
            />
            <LabelledValue
              label={t('wizard.expectedDate')}
              value={formatDueDate(complaint, 'fullDate', language)}
            />
          </Panel>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  confirmation: { alignItems: 'center', paddingVertical: spacing.lg },
});
