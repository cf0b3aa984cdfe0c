import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import OfflineBanner from '../../../components/feedback/OfflineBanner';
import { colors } from '../../../theme/colors';
import StaffDraftsBanner from '../../telephone/StaffDraftsBanner';
import UnsentResolutionsBanner from '../resolution/UnsentResolutionsBanner';
import ColleaguesProvider from './ColleaguesProvider';
import ComplaintQueue from './ComplaintQueue';
import QueueHeader from './QueueHeader';
import { useQueueQuery } from './useQueueQuery';

export default function OfficerQueueScreen(): ReactNode {
  const { queueQuery, changeQuery } = useQueueQuery();
  return (
    <View style={styles.page}>
      <QueueHeader queueQuery={queueQuery} />
      <OfflineBanner />
      <UnsentResolutionsBanner />
      <StaffDraftsBanner />
      <ColleaguesProvider departmentId={queueQuery.departmentId}>
        <ComplaintQueue queueQuery={queueQuery} onChange={changeQuery} />
      </ColleaguesProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
});
