import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { isOverdue } from '../../../domain/complaints/dueDate';
import { getComplaintVisibility } from '../../../domain/complaints/publicComplaint';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDueDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/metrics';
import Column from '../Column';
import MetadataItem from '../MetadataItem';
import Row from '../Row';

const VISIBILITY_ICONS = {
  public: 'people-outline',
  private: 'lock-closed-outline',
  hiddenFromPublic: 'eye-off-outline',
  noLongerPublic: 'eye-off-outline',
} as const;

interface ComplaintMetadataProps {
  complaint: Complaint;
}

/** The fields that the owner and staff see, and the public does not. */
export default function ComplaintMetadata({
  complaint,
}: ComplaintMetadataProps): ReactNode {
  const { t, language } = useLocale();
  const { status, supportCount, rating } = complaint;
  const visibility = getComplaintVisibility(complaint);
  const isComplaintOverdue = isOverdue(complaint, useServerTime());
  const date = formatDueDate(complaint, 'date', language);
  return (
    <Column gap="xs">
      {isOpenComplaintStatus(status) && (
        <MetadataItem
          icon="calendar-outline"
          color={isComplaintOverdue ? 'danger' : undefined}
          text={t(
            isComplaintOverdue
              ? 'complaints.overdueSince'
              : 'complaints.expectedBy',
            { date },
          )}
        />
      )}
      <Row gap="lg" isWrapping style={styles.shortItems}>
        <MetadataItem
          icon={VISIBILITY_ICONS[visibility]}
          text={t(`complaints.${visibility}`)}
        />
        {supportCount > 0 && (
          <MetadataItem
            icon="thumbs-up-outline"
            text={t('complaints.supporterCount', { count: supportCount })}
          />
        )}
        {rating !== null && (
          <MetadataItem
            icon="star"
            color="primaryText"
            text={t('complaints.ratingOf', { rating })}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ shortItems: { rowGap: spacing.xs } });
