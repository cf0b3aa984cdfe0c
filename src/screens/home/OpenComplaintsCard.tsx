import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useStore } from 'zustand';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import MetadataItem from '../../components/MetadataItem';
import { useFocusedRemoteValue } from '../../hooks/useFocusedRemoteValue';
import { useOwnDrafts } from '../../hooks/useOwnDrafts';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createLatestComplaintSource,
  createOpenComplaintCountSource,
} from '../../services/complaintService';
import { isRequestPending } from '../../stores/drafts/draftStatus';
import { useStores } from '../../stores/StoresContext';
import LatestComplaintUpdate from './LatestComplaintUpdate';

export default function OpenComplaintsCard(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const draftCount = useOwnDrafts().length;

  const isSendingDraft = useStore(
    useStores().draftStore,
    ({ drafts, sendingDraftIds }) =>
      drafts.some(draft => isRequestPending(draft, sendingDraftIds)),
  );
  // A count is not live, so it is requested again on focus and after each draft is sent.
  const openCount = useFocusedRemoteValue(
    createOpenComplaintCountSource(firebase, user.id),
    !isSendingDraft,
  );
  const latestComplaint = useRemoteValue(
    createLatestComplaintSource(firebase, user.id),
  ).value?.[0];

  // The update is live, and the count above it must agree.
  const updatedAtMs = latestComplaint?.updatedAt.getTime();
  const countedUpdateMsRef = useRef(updatedAtMs);
  const refreshCount = useEffectEvent(openCount.refresh);
  useEffect(() => {
    const countedUpdateMs = countedUpdateMsRef.current;
    countedUpdateMsRef.current = updatedAtMs;
    if (countedUpdateMs !== undefined && countedUpdateMs !== updatedAtMs) {
      refreshCount();
    }
  }, [updatedAtMs]);

  return (
    <Card
      isFlexible
      onPress={() =>
        navigation.navigate('CitizenTabs', {
          screen: 'Complaints',
          params: { section: 'own' },
        })
      }
    >
      <AppText variant="caption">{t('home.openComplaints')}</AppText>
      <AppText variant="headline">{openCount.value ?? '–'}</AppText>
      {latestComplaint && <LatestComplaintUpdate complaint={latestComplaint} />}
      {draftCount > 0 && (
        <MetadataItem
          icon="create-outline"
          color="primaryText"
          text={t('home.unsentDrafts', { count: draftCount })}
        />
      )}
    </Card>
  );
}
