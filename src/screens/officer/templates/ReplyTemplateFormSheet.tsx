import type { ReactNode } from 'react';
import { REPLY_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { saveReplyTemplateContract } from '../../../../domain/officerTools/contracts';
import type { ReplyTemplate } from '../../../../domain/officerTools/officerTools';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useEditForm } from '../../../hooks/useEditForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { saveReplyTemplate } from '../../../services/officerToolService';

const templateFormSchema = saveReplyTemplateContract.inputSchema.pick({
  text: true,
});

interface ReplyTemplateFormSheetProps {
  /** Null for a new or deleted template. */
  latestTemplate: ReplyTemplate | null;
  onClose(): void;
}

export default function ReplyTemplateFormSheet({
  latestTemplate,
  onClose,
}: ReplyTemplateFormSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { form, baseDocument, newDocumentId, precondition, conflict } =
    useEditForm(templateFormSchema, latestTemplate, template => ({
      text: template?.text ?? '',
    }));
  return (
    <FormSheet
      title={t(
        baseDocument ? 'fieldWork.editTemplate' : 'fieldWork.addTemplate',
      )}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      onSubmit={values =>
        saveReplyTemplate(firebase, {
          ...values,
          ...precondition,
          templateId: baseDocument?.id ?? newDocumentId,
        })
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('fieldWork.templateText')}
        hint={t('fieldWork.templateHint')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
