import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type CitizenTabParams = {
  CitizenHome: undefined;
  Complaints: { section: 'own' | 'public' } | undefined;
  More: undefined;
};

/** Routes carry ids, never documents. */
export type AppRouteParams = {
  Onboarding: undefined;
  PhoneSignIn: undefined;
  CodeEntry: { phone: string; sentAtMs: number };
  DisplayName: { userId: string };
  CitizenTabs: NavigatorScreenParams<CitizenTabParams> | undefined;
  ComplaintWizard: { draftId: string };
  ComplaintDetail: { complaintId: string };
};

export type AppScreenProps<Name extends keyof AppRouteParams> =
  NativeStackScreenProps<AppRouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRouteParams {}
  }
}
