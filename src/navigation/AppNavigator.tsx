import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import HideSheetProvider from '../components/moderation/HideSheetProvider';
import { useOptionalUser } from '../hooks/useSession';
import { useLocale } from '../i18n/useLocale';
import SessionInterruptionDialog from '../screens/account/SessionInterruptionDialog';
import OnboardingScreen from '../screens/auth/OnboardingScreen';
import SignInPrompt from '../screens/auth/SignInPrompt';
import { useStores } from '../stores/StoresContext';
import AdminTabNavigator from './AdminTabNavigator';
import {
  AppStack,
  NAVIGATION_THEME,
  overrideStackRouter,
  SCREEN_OPTIONS,
} from './AppStack';
import CitizenTabNavigator from './CitizenTabNavigator';
import OfficerTabNavigator from './OfficerTabNavigator';
import { ADMIN_ROUTES } from './routes/adminRoutes';
import { CITIZEN_ROUTES } from './routes/citizenRoutes';
import { PUBLIC_ROUTES } from './routes/publicRoutes';
import { SIGNED_IN_ROUTES } from './routes/signedInRoutes';
import { renderSignInRoutes } from './routes/signInRoutes';
import { OFFICER_ROUTES, STAFF_ROUTES } from './routes/staffRoutes';
import SessionEffects from './SessionEffects';
import { useSessionKey } from './useSessionKey';

/** Registers only the routes of the viewer's role. A route that is unregistered closes. */
export default function AppNavigator(): ReactNode {
  const { direction } = useLocale();
  const { preferencesStore, sessionStore } = useStores();
  const hasOnboarded = useStore(preferencesStore, state => state.hasOnboarded);
  const hasAccount = useStore(sessionStore, state => state.user !== null);
  const sessionKey = useSessionKey();
  const user = useOptionalUser();
  const [isReady, setIsReady] = useState(false);
  const isStaff = user !== null && user.role !== 'citizen';

  return (
    <NavigationContainer
      direction={direction}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}
    >
      <HideSheetProvider>
        <AppStack.Navigator
          screenOptions={SCREEN_OPTIONS}
          UNSTABLE_router={overrideStackRouter}
        >
          {!user && !hasOnboarded && (
            <AppStack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          {!isStaff && (
            <AppStack.Screen
              name="CitizenTabs"
              component={CitizenTabNavigator}
            />
          )}
          {/* The key closes the previous department's screens when an officer is moved. */}
          <AppStack.Group navigationKey={`${user?.role}/${user?.departmentId}`}>
            {user?.role === 'officer' && (
              <AppStack.Screen
                name="OfficerTabs"
                component={OfficerTabNavigator}
              />
            )}
            {user?.role === 'admin' && (
              <AppStack.Screen name="AdminTabs" component={AdminTabNavigator} />
            )}
            {user?.role === 'officer' && OFFICER_ROUTES}
            {user?.role === 'admin' && ADMIN_ROUTES}
            {user?.role === 'citizen' && CITIZEN_ROUTES}
            {isStaff && STAFF_ROUTES}
            {user && SIGNED_IN_ROUTES}
          </AppStack.Group>
          {/* Public screens stay open when a guest signs in, and close when the tabs below them are replaced. */}
          <AppStack.Group
            navigationKey={
              isStaff ? `${user.role}/${user.departmentId}` : sessionKey
            }
          >
            {PUBLIC_ROUTES}
          </AppStack.Group>
          {!user && renderSignInRoutes(hasAccount)}
        </AppStack.Navigator>
      </HideSheetProvider>
      {isReady && <SessionEffects />}
      <SignInPrompt />
      <SessionInterruptionDialog />
    </NavigationContainer>
  );
}
