import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocale } from '../../../i18n/useLocale';

interface GroupNoticeProps {
  complaint: Complaint;
}

/** Leads from a primary to its duplicates, and from a duplicate to its primary. */
export default function GroupNotice({
  complaint: { id, departmentId, status, primaryComplaintId, duplicateCount },
}: GroupNoticeProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  if (primaryComplaintId === null && duplicateCount === 0) {
    return null;
  }
  const { title, hint, onPress } =
    primaryComplaintId === null
      ? {
          title: t('duplicates.duplicateCount', { count: duplicateCount }),
          hint: t('duplicates.primaryHint'),
          onPress: () =>
            navigation.navigate('DuplicateList', {
              departmentId,
              primaryComplaintId: id,
            }),
        }
      : {
          title: t('duplicates.duplicateTitle'),
          hint: isOpenComplaintStatus(status)
            ? t('duplicates.duplicateHint')
            : t('duplicates.endedDuplicateHint'),
          onPress: () =>
            navigation.navigate('StaffComplaint', {
              complaintId: primaryComplaintId,
            }),
        };
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {!isLargeText && <IconTile icon="copy-outline" />}
        <Column isFlexible>
          <AppText variant="title">{title}</AppText>
          <AppText variant="secondary">{hint}</AppText>
        </Column>
        <AppIcon name="chevron-forward" color="textMuted" />
      </Row>
    </Card>
  );
}
