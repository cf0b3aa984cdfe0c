import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ReplyTemplate } from '../../../../domain/officerTools/officerTools';
import AppPressable from '../../../components/AppPressable';
import OverflowMenu from '../../../components/dialogs/OverflowMenu';
import Row from '../../../components/Row';
import UserText from '../../../components/UserText';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocale } from '../../../i18n/useLocale';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/metrics';

const EXCERPT_LENGTH = 40;

interface ReplyTemplateRowProps {
  template: ReplyTemplate;
  onPress(): void;
  onEdit(): void;
  onDelete(): void;
}

function buildExcerpt(text: string): string {
  const codePoints = [...text.replace(/\s+/g, ' ')];
  const excerpt = codePoints.slice(0, EXCERPT_LENGTH).join('');
  return codePoints.length > EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export default function ReplyTemplateRow({
  template,
  onPress,
  onEdit,
  onDelete,
}: ReplyTemplateRowProps): ReactNode {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  return (
    <Row style={styles.row}>
      <AppPressable onPress={onPress} style={styles.text}>
        <UserText numberOfLines={isLargeText ? 6 : 3}>{template.text}</UserText>
      </AppPressable>
      <OverflowMenu
        subject={buildExcerpt(template.text)}
        items={[
          { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.surfaceMuted },
  text: {
    flex: 1,
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
});
