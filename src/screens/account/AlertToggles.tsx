import type { ReactNode } from 'react';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useSignedInUser } from '../../hooks/useSession';
import { useBookedAppointments } from '../../hooks/useUpcomingAppointments';
import { useDependencies } from '../../platform/DependenciesContext';
import { createLatestComplaintSource } from '../../services/complaintService';
import { createLatestPostSource } from '../../services/lostFoundService';
import AlertToggle from './AlertToggle';

/** A staff member has a citizen's topic only if they own an item of that kind. */
export default function AlertToggles(): ReactNode {
  const { firebase } = useDependencies();
  const { id: userId, role, isDistrictFollower } = useSignedInUser();
  const isCitizen = role === 'citizen';
  const { value: complaints = [] } = useRemoteValue(
    isCitizen ? null : createLatestComplaintSource(firebase, userId),
  );
  const { value: posts = [] } = useRemoteValue(
    isCitizen ? null : createLatestPostSource(firebase, userId),
  );
  const { value: appointments = [] } = useBookedAppointments();
  return (
    <>
      <AlertToggle topic="complaints" />
      {(isCitizen || complaints.length > 0) && (
        <AlertToggle topic="outcomeSms" />
      )}
      {(isCitizen || appointments.length > 0) && (
        <AlertToggle topic="appointments" />
      )}
      {(isCitizen || posts.length > 0) && <AlertToggle topic="lostFound" />}
      <AlertToggle topic="supportTickets" />
      {isDistrictFollower && <AlertToggle topic="serviceNotices" />}
    </>
  );
}
