import { useState, type ReactNode } from 'react';
import type { EmptyStateProps } from '../../components/feedback/EmptyState';
import ScreenLayout from '../../components/layout/ScreenLayout';
import PagedList from '../../components/list/PagedList';
import TopTabs from '../../components/TopTabs';
import { getSinglePageList, usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useUpcomingAppointments } from '../../hooks/useUpcomingAppointments';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createOwnComplaintListSource } from '../../services/complaintService';
import { createOwnPostListSource } from '../../services/lostFoundService';
import AppointmentCard from '../appointments/AppointmentCard';
import OwnComplaintCard from '../complaints/OwnComplaintCard';
import PostCard from '../lostFound/PostCard';

const SECTION_NAMES = ['complaints', 'appointments', 'posts'] as const;

/** What a staff member created as a citizen. The staff tabs have no other route to it. */
export default function PersonalItemsScreen(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const userId = useSignedInUser().id;
  const [section, setSection] =
    useState<(typeof SECTION_NAMES)[number]>('complaints');
  const complaints = usePagedList(
    createOwnComplaintListSource(firebase, userId, null),
  );
  const appointments = getSinglePageList(
    useUpcomingAppointments(),
    items => items,
  );
  const posts = usePagedList(createOwnPostListSource(firebase, userId));
  const emptyState: EmptyStateProps = {
    icon: 'person-outline',
    title: t('personalItems.emptyTitle'),
    message: t('personalItems.emptyMessage'),
  };
  return (
    <ScreenLayout title={t('personalItems.title')} color="background">
      <TopTabs
        options={SECTION_NAMES.map(value => ({
          value,
          label: t(`personalItems.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      {section === 'complaints' && (
        <PagedList
          list={complaints}
          ItemComponent={OwnComplaintCard}
          emptyState={emptyState}
        />
      )}
      {section === 'appointments' && (
        <PagedList
          list={appointments}
          ItemComponent={AppointmentCard}
          emptyState={emptyState}
        />
      )}
      {section === 'posts' && (
        <PagedList
          list={posts}
          ItemComponent={PostCard}
          emptyState={emptyState}
        />
      )}
    </ScreenLayout>
  );
}
