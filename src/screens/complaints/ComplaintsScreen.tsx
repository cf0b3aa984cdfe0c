import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import GuestState from '../../components/feedback/GuestState';
import IconButton from '../../components/IconButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import TopTabs from '../../components/TopTabs';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { CitizenTabParams } from '../../navigation/AppRouteParams';
import PublicComplaints from '../publicComplaints/PublicComplaints';
import FollowedComplaints from './FollowedComplaints';

const SECTION_NAMES = ['own', 'public'] as const;

export default function ComplaintsScreen({
  navigation,
  route,
}: BottomTabScreenProps<CitizenTabParams, 'Complaints'>): ReactNode {
  const { t } = useLocale();
  const user = useOptionalUser();
  // Fixed at mount, so that a guest who signs in to support a complaint stays on the public list.
  const [initialSection] = useState<(typeof SECTION_NAMES)[number]>(
    user ? 'own' : 'public',
  );
  const [isMapVisible, setIsMapVisible] = useState(false);
  const section = route.params?.section ?? initialSection;

  const viewSwitch = (
    <IconButton
      icon={isMapVisible ? 'list' : 'map-outline'}
      label={t(
        isMapVisible ? 'publicComplaints.showList' : 'publicComplaints.showMap',
      )}
      onPress={() => setIsMapVisible(!isMapVisible)}
    />
  );
  return (
    <ScreenLayout
      title={t('tabs.complaints')}
      color="background"
      action={section === 'public' && viewSwitch}
    >
      <TopTabs
        options={SECTION_NAMES.map(value => ({
          value,
          label: t(`complaints.section.${value}`),
        }))}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
      {section === 'public' && <PublicComplaints isMapVisible={isMapVisible} />}
      {section === 'own' &&
        (user ? (
          <FollowedComplaints />
        ) : (
          <GuestState message={t('complaints.guestMessage')} />
        ))}
    </ScreenLayout>
  );
}
