import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDependencies } from '../platform/DependenciesContext';
import { createAppStores, restoreAppStores } from './appStores';
import { observeNetwork } from './networkStore';
import { observeSession } from './sessionLifecycle';
import { StoresContext } from './StoresContext';

interface StoresProviderProps {
  children: ReactNode;
}

/** Creates the stores, renders its children once they are restored, and runs their background work. */
export default function StoresProvider({
  children,
}: StoresProviderProps): ReactNode {
  const dependencies = useDependencies();
  const [stores] = useState(() => createAppStores(dependencies));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(
    () => observeNetwork(dependencies, stores.networkStore),
    [dependencies, stores],
  );

  useEffect(() => {
    restoreAppStores(stores)
      .catch(stores.reportError)
      .then(() => setIsRestored(true));
  }, [stores]);

  useEffect(() => {
    // A process that ended during a pick or with an open form has left its files.
    dependencies.fileSystem.deleteAllTemporaryFiles().catch(stores.reportError);
  }, [dependencies, stores]);

  useEffect(() => {
    if (!isRestored) {
      return undefined;
    }
    const subscriptions = [
      observeSession(dependencies, stores),
      stores.serverClockSync.startSync(),
      stores.draftQueue.startQueue(),
      stores.photoCache.startEviction(),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [dependencies, stores, isRestored]);

  return (
    <StoresContext value={stores}>
      <I18nextProvider i18n={stores.i18n}>
        {isRestored && children}
      </I18nextProvider>
    </StoresContext>
  );
}
