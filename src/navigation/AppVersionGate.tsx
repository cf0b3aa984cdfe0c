import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useRemoteValue } from '../hooks/useRemoteValue';
import { useViewerRole } from '../hooks/useSession';
import { useDependencies } from '../platform/DependenciesContext';
import UpdateRequiredScreen from '../screens/appUpdate/UpdateRequiredScreen';
import { createUpdatePolicySource } from '../services/updatePolicyService';
import { isAppOutdated } from '../utils/appVersion';

interface AppVersionGateProps {
  children: ReactNode;
}

/** Replaces an outdated app with the update screen. An admin can continue, to correct a wrong minimum. */
export default function AppVersionGate({
  children,
}: AppVersionGateProps): ReactNode {
  const { firebase } = useDependencies();
  const policy = useRemoteValue(createUpdatePolicySource(firebase)).value;
  const isAdmin = useViewerRole() === 'admin';
  const [hasSkippedUpdate, setHasSkippedUpdate] = useState(false);

  if (
    !policy ||
    !isAppOutdated(policy.minimumAppVersion) ||
    (isAdmin && hasSkippedUpdate)
  ) {
    return children;
  }
  // The shared screen layouts need a navigation context.
  return (
    <NavigationContainer>
      <UpdateRequiredScreen
        policy={policy}
        onSkip={isAdmin ? () => setHasSkippedUpdate(true) : undefined}
      />
    </NavigationContainer>
  );
}
