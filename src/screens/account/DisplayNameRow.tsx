import { useState, type ReactNode } from 'react';
import FormSheet from '../../components/form/FormSheet';
import ListRow from '../../components/ListRow';
import { useSignedInUser } from '../../hooks/useSession';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { updateDisplayName } from '../../services/userService';
import DisplayNameField, {
  displayNameFormSchema,
} from '../auth/DisplayNameField';

export default function DisplayNameRow(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { id, displayName } = useSignedInUser();
  const [isEditing, setIsEditing] = useState(false);
  const form = useValidatedForm(displayNameFormSchema, { displayName });

  function startEditing(): void {
    form.reset({ displayName });
    setIsEditing(true);
  }

  return (
    <>
      <ListRow
        icon="person-outline"
        title={t('auth.displayName')}
        subtitle={displayName}
        onPress={startEditing}
      />
      {isEditing && (
        <FormSheet
          title={t('account.editName')}
          submitLabel={t('common.save')}
          form={form}
          onSubmit={changes => updateDisplayName(firebase, id, changes)}
          onClose={() => setIsEditing(false)}
        >
          <DisplayNameField control={form.control} />
        </FormSheet>
      )}
    </>
  );
}
