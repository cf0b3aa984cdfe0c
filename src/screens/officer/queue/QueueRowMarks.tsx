import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import AppIcon, { type IconName } from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import { COMPLAINT_STATUS_APPEARANCE } from '../../../components/complaints/ComplaintStatusChip';
import Row from '../../../components/Row';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocale } from '../../../i18n/useLocale';
import { tones, type ColorName } from '../../../theme/colors';
import { iconSizes } from '../../../theme/metrics';

interface Mark {
  icon: IconName;
  /** For screen readers. */
  label: string;
  text?: string;
  color?: ColorName;
}

interface QueueRowMarksProps {
  complaint: Complaint;
}

export default function QueueRowMarks({
  complaint,
}: QueueRowMarksProps): ReactNode {
  const { t } = useLocale();
  const iconSize = useIsLargeText() ? iconSizes.header : iconSizes.metadata;
  const { status, duplicateCount, supportCount } = complaint;
  const isOpen = isOpenComplaintStatus(status);
  const marks: (Mark | false)[] = [
    isOpen &&
      complaint.isUrgent && {
        icon: 'flash',
        color: 'danger',
        label: t('queue.mark.urgent'),
        text: t('queue.mark.urgent'),
      },
    isOpen &&
      complaint.escalatedAt !== null && {
        icon: 'arrow-up-circle',
        color: 'danger',
        label: t('queue.mark.escalated'),
      },
    complaint.hasUnansweredReply && {
      icon: 'chatbubble-ellipses',
      color: 'info',
      label: t('officer.unansweredReply'),
    },
    complaint.primaryComplaintId !== null && {
      icon: 'link',
      label: t('queue.duplicate'),
      text: t('queue.duplicate'),
    },
    duplicateCount > 0 && {
      icon: 'copy-outline',
      label: t('duplicates.duplicateCount', { count: duplicateCount }),
      text: String(duplicateCount),
    },
    supportCount > 0 && {
      icon: 'thumbs-up-outline',
      label: t('complaints.supporterCount', { count: supportCount }),
      text: String(supportCount),
    },
  ];
  return (
    <Row isWrapping style={styles.marks}>
      <AppText
        variant="caption"
        color={tones[COMPLAINT_STATUS_APPEARANCE[status].tone].text}
      >
        {t(`complaints.status.${status}`)}
      </AppText>
      {marks
        .filter(mark => mark !== false)
        .map(({ icon, label, text, color }) => (
          <Row key={icon} role="img" aria-label={label} style={styles.mark}>
            <AppIcon name={icon} size={iconSize} color={color} />
            {text !== undefined && (
              <AppText variant="caption" color={color}>
                {text}
              </AppText>
            )}
          </Row>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: { rowGap: 0 },
  mark: { gap: 2 },
});
