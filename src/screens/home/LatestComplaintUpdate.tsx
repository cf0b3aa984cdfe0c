import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Complaint } from '../../../domain/complaints/complaint';
import { COMPLAINT_STATUS_NAMES } from '../../../domain/complaints/complaintStatusNames';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Row from '../../components/Row';
import UserText from '../../components/UserText';
import { useLiveServerTime } from '../../hooks/useServerTime';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';

interface LatestComplaintUpdateProps {
  complaint: Complaint;
}

export default function LatestComplaintUpdate({
  complaint: { title, status, updatedAt },
}: LatestComplaintUpdateProps): ReactNode {
  const { t, language } = useLocale();
  // Home stays mounted, so the elapsed time must advance without new data.
  useLiveServerTime();
  return (
    <Column>
      <UserText variant="secondary" color="textPrimary" numberOfLines={1}>
        {title}
      </UserText>
      <Row isJustified isWrapping style={styles.metadata}>
        <AppText variant="secondary">
          {COMPLAINT_STATUS_NAMES[language][status]}
        </AppText>
        <AppText variant="secondary">{formatElapsedTime(updatedAt, t)}</AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ metadata: { rowGap: 0 } });
