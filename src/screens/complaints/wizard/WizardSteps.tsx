import type { ReactNode } from 'react';
import type { PublicSettings } from '../../../../domain/settings/settings';
import type { ComplaintDraft } from '../../../stores/drafts/complaintDraft';
import AttachmentsStep from './AttachmentsStep';
import CallerStep from './CallerStep';
import CategoryStep from './CategoryStep';
import DetailsStep from './DetailsStep';
import LocationStep from './LocationStep';
import ReviewStep from './ReviewStep';
import { useWizard } from './useWizard';
import VisibilityStep from './VisibilityStep';

interface WizardStepsProps {
  draft: ComplaintDraft;
  settings: PublicSettings;
}

export default function WizardSteps({
  draft,
  settings,
}: WizardStepsProps): ReactNode {
  const wizard = useWizard(draft);
  switch (draft.step) {
    case 'category':
      return <CategoryStep wizard={wizard} settings={settings} />;
    case 'details':
      return <DetailsStep wizard={wizard} settings={settings} />;
    case 'location':
      return <LocationStep wizard={wizard} settings={settings} />;
    case 'attachments':
      return <AttachmentsStep wizard={wizard} />;
    case 'visibility':
      return draft.channel === 'staff' ? (
        <CallerStep wizard={wizard} />
      ) : (
        <VisibilityStep wizard={wizard} />
      );
    case 'review':
      return <ReviewStep wizard={wizard} />;
  }
}
