import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRemoteValue } from '../hooks/useRemoteValue';
import { useViewerRole } from '../hooks/useSession';
import { useDependencies } from '../platform/DependenciesContext';
import { createUpdatePolicySource } from '../services/updatePolicyService';
import { useStores } from '../stores/StoresContext';
import { isAppOutdated } from '../utils/appVersion';
import UpdateNavigator from './UpdateNavigator';

interface AppVersionGateProps {
  children: ReactNode;
}

/**
 * Replaces an outdated app with the update screen, once no form has unsaved input.
 * An admin can continue, to correct a wrong minimum.
 */
export default function AppVersionGate({
  children,
}: AppVersionGateProps): ReactNode {
  const { firebase } = useDependencies();
  const policy = useRemoteValue(createUpdatePolicySource(firebase)).value;
  const isAdmin = useViewerRole() === 'admin';
  const hasUnsavedForm = useStore(
    useStores().unsavedFormStore,
    state => state.unsavedFormCount > 0,
  );
  const [hasSkippedUpdate, setHasSkippedUpdate] = useState(false);

  if (
    !policy ||
    !isAppOutdated(policy.minimumAppVersion) ||
    hasUnsavedForm ||
    (isAdmin && hasSkippedUpdate)
  ) {
    return children;
  }
  return (
    <UpdateNavigator
      policy={policy}
      onSkip={isAdmin ? () => setHasSkippedUpdate(true) : undefined}
    />
  );
}
