import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { ReplyTemplate } from '../../../../domain/officerTools/officerTools';
import AppButton from '../../../components/AppButton';
import Column from '../../../components/Column';
import BottomSheet from '../../../components/dialogs/BottomSheet';
import InlineNotice from '../../../components/feedback/InlineNotice';
import RemoteContent from '../../../components/feedback/RemoteContent';
import Row from '../../../components/Row';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { saveReplyTemplate } from '../../../services/officerToolService';
import AddReplyTemplateButton from './AddReplyTemplateButton';
import ReplyTemplateList from './ReplyTemplateList';
import { useReplyTemplates } from './useReplyTemplates';

interface ReplyTemplatePickerProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Appends a template to the text field `name`, or saves that field's text as a template. */
export default function ReplyTemplatePicker<
  Values extends FieldValues,
  Output,
>({ control, name }: ReplyTemplatePickerProps<Values, Output>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { field } = useController({ control, name });
  const remoteTemplates = useReplyTemplates();
  const templates = remoteTemplates.value ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);
  const text = String(field.value ?? '').trim();
  const isNewText =
    text !== '' && templates.every(template => template.text !== text);
  const saveTemplateAction = useServerAction(async () => {
    setErrorText(null);
    await saveReplyTemplate(firebase, { text });
  }, setErrorText);

  function appendTemplate(template: ReplyTemplate): void {
    setIsOpen(false);
    field.onChange(`${text}\n${template.text}`.trim());
  }

  return (
    <Column gap="sm">
      <Row isJustified isWrapping>
        <AppButton
          variant="link"
          icon="documents-outline"
          label={t('fieldWork.useTemplate')}
          onPress={() => setIsOpen(true)}
        />
        {isNewText && (
          <AppButton
            variant="link"
            icon="bookmark-outline"
            label={t('officer.saveTemplate')}
            isPending={saveTemplateAction.isPending}
            onPress={saveTemplateAction.execute}
          />
        )}
      </Row>
      {errorText !== null && <InlineNotice tone="danger" text={errorText} />}
      {isOpen && (
        <BottomSheet
          title={t('officer.templates')}
          footer={<AddReplyTemplateButton templateCount={templates.length} />}
          onClose={() => setIsOpen(false)}
        >
          <RemoteContent remoteValue={remoteTemplates}>
            {() => (
              <ReplyTemplateList
                templates={templates}
                onSelect={appendTemplate}
              />
            )}
          </RemoteContent>
        </BottomSheet>
      )}
    </Column>
  );
}
