import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import ButtonRow from '../../../components/ButtonRow';
import Column from '../../../components/Column';
import IconTile from '../../../components/IconTile';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import Panel from '../../../components/Panel';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useScreenReaderMessage } from '../../../hooks/useScreenReaderMessage';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { spacing } from '../../../theme/metrics';

interface ComplaintReceiptProps {
  refNo: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export default function ComplaintReceipt({
  refNo,
  message,
  footer,
  children,
}: ComplaintReceiptProps): ReactNode {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  const { clipboard, fileSharing } = useDependencies();
  const showMessage = useFlashMessage();
  const shareAction = useAsyncAction(() =>
    fileSharing.shareText(t('wizard.shareMessage', { refNo })),
  );
  useScreenReaderMessage(t('wizard.submittedTitle'));

  function copyRefNo(): void {
    clipboard.copyText(refNo);
    showMessage('success', t('wizard.copied'));
  }

  // With large text it follows the reference, which must be visible without scrolling.
  const messageText = <AppText isCentered>{message}</AppText>;

  return (
    <ScreenLayout title={t('complaints.newComplaint')} footer={footer}>
      <ScrollContent>
        <Column gap="sm" style={styles.confirmation}>
          <IconTile icon="checkmark" tone="success" size={80} isRound />
          <AppText role="heading" variant="headline" isCentered>
            {t('wizard.submittedTitle')}
          </AppText>
          {!isLargeText && messageText}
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
              label={t('common.share')}
              onPress={shareAction.execute}
            />
          </ButtonRow>
        </Panel>
        {isLargeText && messageText}
        {children}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  confirmation: { alignItems: 'center', paddingVertical: spacing.lg },
});
