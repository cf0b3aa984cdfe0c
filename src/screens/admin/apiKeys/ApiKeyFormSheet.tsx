import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { API_KEY_NAME_LENGTH } from '../../../../domain/apiKeys/apiKey';
import { apiKeyFormSchema } from '../../../../domain/apiKeys/contracts';
import InlineNotice from '../../../components/feedback/InlineNotice';
import DepartmentField from '../../../components/form/DepartmentField';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createApiKey } from '../../../services/apiKeyService';
import { createUniqueId } from '../../../utils/createUniqueId';
import type { NamedApiKey } from './IssuedApiKeySheet';

interface ApiKeyFormSheetProps {
  onCreate(issuedKey: NamedApiKey): void;
  onClose(): void;
}

export default function ApiKeyFormSheet({
  onCreate,
  onClose,
}: ApiKeyFormSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const [requestId] = useState(createUniqueId);
  // `departmentId` has no default, so that access to all departments is always a choice.
  const form = useValidatedForm(apiKeyFormSchema, { name: '' });
  const { control } = form;
  const departmentId = useWatch({ control, name: 'departmentId' });
  return (
    <FormSheet
      title={t('apiKeys.add')}
      submitLabel={t('apiKeys.create')}
      form={form}
      onSubmit={async values => {
        const result = await createApiKey(firebase, { ...values, requestId });
        onCreate({ ...result, name: values.name });
      }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('apiKeys.name')}
        hint={t('apiKeys.nameHint')}
        maxCodePoints={API_KEY_NAME_LENGTH.max}
        returnKeyType="done"
      />
      <DepartmentField
        control={control}
        name="departmentId"
        hasGovernorateOption
      />
      {departmentId !== undefined && (
        <InlineNotice
          tone="info"
          text={t(
            departmentId ? 'apiKeys.departmentAccess' : 'apiKeys.fullAccess',
          )}
        />
      )}
    </FormSheet>
  );
}
