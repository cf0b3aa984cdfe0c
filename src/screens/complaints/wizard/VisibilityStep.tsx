import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import InlineNotice from '../../../components/feedback/InlineNotice';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocale } from '../../../i18n/useLocale';
import { colors } from '../../../theme/colors';
import { iconSizes, radii, spacing } from '../../../theme/metrics';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

const OPTIONS = [
  { name: 'private', isPublic: false, icon: 'lock-closed-outline' },
  { name: 'public', isPublic: true, icon: 'people-outline' },
] as const;

export default function VisibilityStep({ wizard }: WizardStepProps): ReactNode {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  const { draft, changeDraft, goToNextStep } = wizard;
  return (
    <WizardStepLayout
      wizard={wizard}
      heading={t('wizard.visibilityHeading')}
      onNext={goToNextStep}
    >
      {OPTIONS.map(({ name, isPublic, icon }) => {
        const isSelected = isPublic === draft.isPublic;
        return (
          <AppPressable
            key={name}
            role="radio"
            aria-label={t(`complaints.${name}`)}
            accessibilityHint={t(`wizard.${name}Explanation`)}
            aria-checked={isSelected}
            onPress={() => changeDraft({ isPublic })}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Row gap="md">
              {!isLargeText && <IconTile icon={icon} tone="neutral" />}
              <Column isFlexible>
                <AppText variant="title">{t(`complaints.${name}`)}</AppText>
              </Column>
              <AppIcon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={iconSizes.header}
                color={isSelected ? 'primaryText' : 'inputBorder'}
              />
            </Row>
            <AppText variant="secondary">
              {t(`wizard.${name}Explanation`)}
            </AppText>
          </AppPressable>
        );
      })}
      <InlineNotice icon="shield-checkmark" text={t('wizard.neverPublic')} />
      <ListRow
        role="switch"
        icon="call-outline"
        tone="neutral"
        title={t('wizard.allowCall')}
        subtitle={t('wizard.allowCallHint')}
        isChecked={draft.isCallAllowed}
        onPress={() => changeDraft({ isCallAllowed: !draft.isCallAllowed })}
      />
    </WizardStepLayout>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
});
