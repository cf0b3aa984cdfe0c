import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PublicComplaint } from '../../../domain/complaints/publicComplaint';
import MediaImage from '../../components/attachments/MediaImage';
import Card from '../../components/Card';
import ComplaintCardHeading from '../../components/complaints/ComplaintCardHeading';
import type { ListItemProps } from '../../components/list/PagedList';
import MetadataItem from '../../components/MetadataItem';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { radii } from '../../theme/metrics';
import ComplaintSupportToggle from './ComplaintSupportToggle';

interface PublicComplaintCardProps extends ListItemProps<PublicComplaint> {
  hasPhoto?: boolean;
  /** Replaces the Support toggle. */
  actions?: ReactNode;
}

export default function PublicComplaintCard({
  item: complaint,
  hasPhoto = true,
  actions,
}: PublicComplaintCardProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { getDepartmentName } = useCatalogueNames();
  const [photo] = complaint.photos;
  return (
    <Card
      actions={actions ?? <ComplaintSupportToggle complaint={complaint} />}
      onPress={() =>
        navigation.navigate('PublicComplaint', { complaintId: complaint.id })
      }
    >
      <ComplaintCardHeading
        tag={getDepartmentName(complaint.departmentId)}
        title={complaint.title}
        status={complaint.status}
      />
      {hasPhoto && photo && (
        <MediaImage
          url={photo.thumbnailUrl ?? photo.url}
          style={styles.photo}
        />
      )}
      <MetadataItem
        icon="time-outline"
        text={formatElapsedTime(complaint.createdAt, t)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 160, borderRadius: radii.tile },
});
