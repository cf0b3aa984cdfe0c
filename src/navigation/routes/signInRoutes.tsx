import type { ReactNode } from 'react';
import CodeEntryScreen from '../../screens/auth/CodeEntryScreen';
import DisplayNameScreen from '../../screens/auth/DisplayNameScreen';
import PhoneSignInScreen from '../../screens/auth/PhoneSignInScreen';
import { AppStack } from '../AppStack';

/** `hasAccount` is true between a new user's code and their display name. */
export function renderSignInRoutes(hasAccount: boolean): ReactNode {
  return (
    <>
      <AppStack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
      {hasAccount ? (
        <AppStack.Screen name="DisplayName" component={DisplayNameScreen} />
      ) : (
        <AppStack.Screen name="CodeEntry" component={CodeEntryScreen} />
      )}
    </>
  );
}
