import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import DirectionalView from './src/components/DirectionalView';
import CrashRecovery from './src/components/feedback/CrashRecovery';
import FlashMessage from './src/components/feedback/FlashMessage';
import GovernorateProvider from './src/components/GovernorateProvider';
import UnreadCountProvider from './src/components/UnreadCountProvider';
import AppNavigator from './src/navigation/AppNavigator';
import AppVersionGate from './src/navigation/AppVersionGate';
import type { AppDependencies } from './src/platform/AppDependencies';
import { DependenciesContext } from './src/platform/DependenciesContext';
import StoresProvider from './src/stores/StoresProvider';
import { colors } from './src/theme/colors';

interface AppProps {
  dependencies: AppDependencies;
}

export default function App({ dependencies }: AppProps): ReactNode {
  const { KeyboardProvider } = dependencies.views;
  return (
    <DependenciesContext value={dependencies}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <KeyboardProvider>
          <StoresProvider>
            <DirectionalView style={styles.root}>
              <ErrorBoundary
                FallbackComponent={CrashRecovery}
                onError={error =>
                  dependencies.crashReporter.captureException(error)
                }
              >
                <GovernorateProvider>
                  <AppVersionGate>
                    <UnreadCountProvider>
                      <AppNavigator />
                    </UnreadCountProvider>
                  </AppVersionGate>
                </GovernorateProvider>
              </ErrorBoundary>
              <FlashMessage />
            </DirectionalView>
          </StoresProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.surface },
});
