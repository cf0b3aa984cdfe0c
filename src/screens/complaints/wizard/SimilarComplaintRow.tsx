import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PublicComplaint } from '../../../../domain/complaints/publicComplaint';
import AppIcon from '../../../components/AppIcon';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ComplaintStatusChip from '../../../components/complaints/ComplaintStatusChip';
import Row from '../../../components/Row';
import UserText from '../../../components/UserText';
import { formatElapsedTime } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { sizes, spacing } from '../../../theme/metrics';

interface SimilarComplaintRowProps {
  complaint: PublicComplaint;
}

export default function SimilarComplaintRow({
  complaint,
}: SimilarComplaintRowProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <AppPressable
      onPress={() =>
        navigation.navigate('PublicComplaint', { complaintId: complaint.id })
      }
      style={styles.row}
    >
      <Column isFlexible gap="xs">
        <UserText variant="label" numberOfLines={2}>
          {complaint.title}
        </UserText>
        <Row isWrapping>
          <ComplaintStatusChip status={complaint.status} />
          <AppText variant="secondary">
            {formatElapsedTime(complaint.createdAt, t)}
          </AppText>
        </Row>
      </Column>
      <AppIcon name="chevron-forward" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
