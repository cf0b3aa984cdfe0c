import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useSignedInUser } from '../../../hooks/useSession';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createSignedInAdminsSource } from '../../../services/administrationService';

/** The viewer is an admin who has signed in, so no other account can be the last one. */
export function useIsLastAdmin(userId: string | undefined): boolean {
  const { firebase } = useDependencies();
  const isOwnAccount = useSignedInUser().id === userId;
  const { value: admins } = useRemoteValue(
    isOwnAccount ? createSignedInAdminsSource(firebase) : null,
  );
  return admins?.every(({ id }) => id === userId) ?? false;
}
