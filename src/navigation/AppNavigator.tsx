import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useViewerRole } from '../hooks/useSession';
import { useLocale } from '../i18n/useLocale';
import CodeEntryScreen from '../screens/auth/CodeEntryScreen';
import DisplayNameScreen from '../screens/auth/DisplayNameScreen';
import OnboardingScreen from '../screens/auth/OnboardingScreen';
import PhoneSignInScreen from '../screens/auth/PhoneSignInScreen';
import SignInPrompt from '../screens/auth/SignInPrompt';
import { useStores } from '../stores/StoresContext';
import { colors } from '../theme/colors';
import { AppStack } from './AppStack';
import CitizenTabNavigator from './CitizenTabNavigator';
import { renderComplaintRoutes } from './routes/complaintRoutes';
import SessionEffects from './SessionEffects';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.surface },
};

/** Registers only the routes of the viewer's role. A route that is unregistered closes. */
export default function AppNavigator(): ReactNode {
  const { direction } = useLocale();
  const { preferencesStore, sessionStore } = useStores();
  const hasOnboarded = useStore(preferencesStore, state => state.hasOnboarded);
  const hasAccount = useStore(sessionStore, state => state.user !== null);
  const role = useViewerRole();
  const [isReady, setIsReady] = useState(false);
  const isGuest = role === 'guest';

  return (
    <NavigationContainer
      direction={direction}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}
    >
      <AppStack.Navigator screenOptions={{ headerShown: false }}>
        {isGuest && !hasOnboarded && (
          <AppStack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <AppStack.Screen name="CitizenTabs" component={CitizenTabNavigator} />
        {isGuest && (
          <AppStack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
        )}
        {isGuest && !hasAccount && (
          <AppStack.Screen name="CodeEntry" component={CodeEntryScreen} />
        )}
        {isGuest && hasAccount && (
          <AppStack.Screen name="DisplayName" component={DisplayNameScreen} />
        )}
        {renderComplaintRoutes(role)}
      </AppStack.Navigator>
      {isReady && <SessionEffects />}
      <SignInPrompt />
    </NavigationContainer>
  );
}
