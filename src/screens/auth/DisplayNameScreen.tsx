import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import AppButton from '../../components/AppButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { updateDisplayName } from '../../services/userService';
import { eraseSession } from '../../stores/sessionLifecycle';
import { useStores } from '../../stores/StoresContext';
import DisplayNameField, { displayNameFormSchema } from './DisplayNameField';
import SignInLayout from './SignInLayout';

export default function DisplayNameScreen({
  navigation,
  route,
}: AppScreenProps<'DisplayName'>): ReactNode {
  const { t } = useLocale();
  const dependencies = useDependencies();
  const stores = useStores();
  const { userId } = route.params;
  const form = useValidatedForm(displayNameFormSchema, { displayName: '' });
  const { submitForm, isPending, errorText } = useFormSubmission(
    form,
    changes => updateDisplayName(dependencies.firebase, userId, changes),
  );

  // An account without a name cannot be used, so going back abandons the sign-in.
  const cancelSignInAction = useAsyncAction(() =>
    eraseSession(dependencies, stores, userId),
  );
  usePreventRemove(true, cancelSignInAction.execute);

  return (
    <SignInLayout
      icon="person-outline"
      title={t('auth.displayNameTitle')}
      explanation={t('auth.displayNameExplanation')}
      errorText={errorText}
      submitButton={
        <AppButton
          label={t('common.continue')}
          isPending={isPending}
          onPress={submitForm}
        />
      }
      onBack={navigation.goBack}
    >
      <DisplayNameField control={form.control} onSubmitEditing={submitForm} />
    </SignInLayout>
  );
}
