import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import LabelledValue from '../../../components/LabelledValue';
import Row from '../../../components/Row';
import { useLocale } from '../../../i18n/useLocale';
import type { WizardStep } from '../../../stores/drafts/complaintDraft';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/metrics';

interface SummarySectionProps {
  step: WizardStep;
  label: string;
  value: string;
  children?: ReactNode;
  /** Omit it where the draft can no longer be edited. */
  onEdit?(step: WizardStep): void;
}

export default function SummarySection({
  step,
  label,
  value,
  children,
  onEdit,
}: SummarySectionProps): ReactNode {
  const { t } = useLocale();
  return (
    <Column gap="sm" style={styles.section}>
      <Row style={styles.header}>
        <Column isFlexible>
          <LabelledValue label={label} value={value} />
        </Column>
        {onEdit && (
          <AppPressable
            aria-label={t('wizard.editSection', { name: label })}
            onPress={() => onEdit(step)}
            style={styles.editLink}
          >
            <AppText variant="label" color="primaryText">
              {t('common.edit')}
            </AppText>
          </AppPressable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceMuted,
  },
  header: { alignItems: 'flex-start' },
  editLink: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
