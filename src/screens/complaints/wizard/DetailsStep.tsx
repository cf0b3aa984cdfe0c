import type { ReactNode } from 'react';
import {
  COMPLAINT_DESCRIPTION_LENGTH,
  COMPLAINT_TITLE_LENGTH,
} from '../../../../domain/complaints/complaintLimits';
import { submitComplaintContract } from '../../../../domain/complaints/contracts';
import TextField from '../../../components/form/TextField';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

const detailsSchema = submitComplaintContract.inputSchema.pick({
  title: true,
  description: true,
});

export default function DetailsStep({ wizard }: WizardStepProps): ReactNode {
  const { t } = useLocale();
  const { draft, changeDraft, goToNextStep } = wizard;
  const form = useValidatedForm(detailsSchema, {
    title: draft.title,
    description: draft.description,
  });
  return (
    <WizardStepLayout
      wizard={wizard}
      heading={t('wizard.detailsHeading')}
      onNext={form.handleSubmit(details => goToNextStep(details))}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('complaints.titleLabel')}
        placeholder={t('wizard.titlePlaceholder')}
        maxCodePoints={COMPLAINT_TITLE_LENGTH.max}
        autoFocus={draft.title === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
        onChangeText={title => changeDraft({ title })}
      />
      <TextField
        control={form.control}
        name="description"
        label={t('common.description')}
        hint={t('wizard.descriptionHint')}
        maxCodePoints={COMPLAINT_DESCRIPTION_LENGTH.max}
        multiline
        onChangeText={description => changeDraft({ description })}
      />
    </WizardStepLayout>
  );
}
