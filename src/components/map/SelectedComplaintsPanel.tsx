import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import IconButton from '../IconButton';

interface SelectedComplaintsPanelProps<Item> {
  complaints: Item[];
  renderComplaint(complaint: Item): ReactElement;
  onClose(): void;
}

export default function SelectedComplaintsPanel<Item>({
  complaints,
  renderComplaint,
  onClose,
}: SelectedComplaintsPanelProps<Item>): ReactNode {
  const { t } = useLocale();
  return (
    complaints.length > 0 && (
      <View style={styles.panel}>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
        <FlatList
          data={complaints}
          removeClippedSubviews={false}
          renderItem={({ item }) => renderComplaint(item)}
          contentContainerStyle={styles.cards}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '70%', gap: spacing.sm, pointerEvents: 'box-none' },
  closeButton: {
    alignSelf: 'flex-end',
    borderRadius: radii.circle,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  cards: { gap: spacing.sm },
});
