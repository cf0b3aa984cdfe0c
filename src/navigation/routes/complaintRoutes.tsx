import type { ReactNode } from 'react';
import type { ViewerRole } from '../../hooks/useSession';
import ComplaintDetailScreen from '../../screens/complaints/ComplaintDetailScreen';
import ComplaintWizardScreen from '../../screens/complaints/wizard/ComplaintWizardScreen';
import { AppStack } from '../AppStack';

export function renderComplaintRoutes(role: ViewerRole): ReactNode {
  return (
    role === 'citizen' && (
      <>
        <AppStack.Screen
          name="ComplaintWizard"
          component={ComplaintWizardScreen}
        />
        <AppStack.Screen
          name="ComplaintDetail"
          component={ComplaintDetailScreen}
        />
      </>
    )
  );
}
