import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { UpdatePolicy } from '../../domain/settings/updatePolicy';
import { useLocale } from '../i18n/useLocale';
import LegalDocumentScreen from '../screens/account/LegalDocumentScreen';
import UpdateRequiredScreen from '../screens/appUpdate/UpdateRequiredScreen';
import { useStores } from '../stores/StoresContext';
import { AppStack, NAVIGATION_THEME, SCREEN_OPTIONS } from './AppStack';
import { renderSignInRoutes } from './routes/signInRoutes';

interface UpdateNavigatorProps {
  policy: UpdatePolicy;
  onSkip?(): void;
}

/** The only routes of an outdated app: the update screen, and sign-in for a signed-out admin. */
export default function UpdateNavigator({
  policy,
  onSkip,
}: UpdateNavigatorProps): ReactNode {
  const { direction } = useLocale();
  const { sessionStore } = useStores();
  const hasAccount = useStore(sessionStore, state => state.user !== null);

  return (
    <NavigationContainer direction={direction} theme={NAVIGATION_THEME}>
      <AppStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <AppStack.Screen name="UpdateRequired">
          {() => (
            <UpdateRequiredScreen
              policy={policy}
              canSignIn={!hasAccount}
              onSkip={onSkip}
            />
          )}
        </AppStack.Screen>
        {!hasAccount && renderSignInRoutes(hasAccount)}
        <AppStack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      </AppStack.Navigator>
    </NavigationContainer>
  );
}
