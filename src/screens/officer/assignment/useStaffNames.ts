import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createStaffNamesSource } from '../../../services/assignmentService';

/** Returns a lookup of the staff in a complaint's history. It returns null while loading and for a deleted account. */
export function useStaffNames(
  complaintId: string,
): (userId: string | null) => string | null {
  const { firebase } = useDependencies();
  const names = useRemoteValue(createStaffNamesSource(firebase, complaintId));
  return userId =>
    names.value?.find(({ id }) => id === userId)?.displayName || null;
}
