import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppButton from '../../../components/AppButton';
import ButtonRow from '../../../components/ButtonRow';
import InlineNotice from '../../../components/feedback/InlineNotice';
import IconButton from '../../../components/IconButton';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import SectionHeading from '../../../components/SectionHeading';
import StepIndicator from '../../../components/StepIndicator';
import { useErrorText } from '../../../hooks/useErrorText';
import { useLocale } from '../../../i18n/useLocale';
import { WIZARD_STEPS } from '../../../stores/drafts/complaintDraft';
import { spacing } from '../../../theme/metrics';
import type { Wizard } from './useWizard';

/** A shorter window needs smaller gaps to show the map and a similar complaint together. */
const MIN_REGULAR_HEIGHT = 660;

interface WizardStepLayoutProps {
  wizard: Wizard;
  heading: string;
  /** Shown above the buttons, where it is visible at any scroll position. */
  errorText?: string | null;
  /** Shown above the heading. */
  leadingNotice?: ReactNode;
  /** Pinned like `errorText`. */
  footerNotice?: ReactNode;
  nextLabel?: string;
  isNextDisabled?: boolean;
  children: ReactNode;
  onNext(): void;
}

export default function WizardStepLayout({
  wizard,
  heading,
  errorText,
  leadingNotice,
  footerNotice,
  nextLabel,
  isNextDisabled,
  children,
  onNext,
}: WizardStepLayoutProps): ReactNode {
  const { t } = useLocale();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const navigation = useNavigation();
  const { describeRefusal } = useErrorText();
  const { draft, hasStorageFailure, restrictionText, closeWizard } = wizard;

  const footer = (
    <>
      {errorText ? <InlineNotice tone="danger" text={errorText} /> : null}
      {footerNotice}
      <ButtonRow>
        <AppButton
          isCompact={isCompact}
          variant="secondary"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <AppButton
          isCompact={isCompact}
          label={nextLabel ?? t('common.next')}
          isDisabled={isNextDisabled}
          onPress={onNext}
        />
      </ButtonRow>
    </>
  );
  return (
    <ScreenLayout
      title={t('complaints.newComplaint')}
      action={
        <IconButton
          icon="close"
          label={t('wizard.saveAndClose')}
          onPress={closeWizard}
        />
      }
      footer={footer}
    >
      <ScrollContent style={isCompact && styles.compact}>
        <StepIndicator
          stepIndex={WIZARD_STEPS.indexOf(draft.step)}
          stepCount={WIZARD_STEPS.length}
        />
        {leadingNotice}
        {draft.refusal && (
          <InlineNotice tone="danger" text={describeRefusal(draft.refusal)} />
        )}
        {restrictionText !== null && !draft.refusal && (
          <InlineNotice tone="primary" text={restrictionText} />
        )}
        {hasStorageFailure && (
          <InlineNotice tone="danger" text={t('wizard.storageFailure')} />
        )}
        <SectionHeading title={heading} />
        {children}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.md, paddingTop: spacing.md },
});
