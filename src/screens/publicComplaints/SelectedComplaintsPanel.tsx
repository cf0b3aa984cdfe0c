import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PublicComplaint } from '../../../domain/complaints/publicComplaint';
import IconButton from '../../components/IconButton';
import { useLocale } from '../../i18n/useLocale';
import { colors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import PublicComplaintCard from './PublicComplaintCard';

interface SelectedComplaintsPanelProps {
  complaints: PublicComplaint[];
  onClose(): void;
}

export default function SelectedComplaintsPanel({
  complaints,
  onClose,
}: SelectedComplaintsPanelProps): ReactNode {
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
          renderItem={({ item }) => (
            <PublicComplaintCard item={item} hasPhoto={false} />
          )}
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
