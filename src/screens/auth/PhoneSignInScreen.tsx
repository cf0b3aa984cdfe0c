import { useRef, type ReactNode } from 'react';
import * as z from 'zod';
import { createMobileNumberSchema } from '../../../domain/auth/phoneNumber';
import { SIGN_IN_CODE_COOLDOWN_MS } from '../../../domain/auth/signInCode';
import AppButton from '../../components/AppButton';
import TextField from '../../components/form/TextField';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import type {
  AppRouteParams,
  AppScreenProps,
} from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import { requestCode } from '../../services/authService';
import LegalLinks from './LegalLinks';
import SignInLayout from './SignInLayout';

export default function PhoneSignInScreen({
  navigation,
}: AppScreenProps<'PhoneSignIn'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const defaultRegion = useGovernorate().settings?.defaultPhoneRegion ?? null;
  const form = useValidatedForm(
    z.object({ phone: createMobileNumberSchema(defaultRegion) }),
    { phone: '' },
  );
  const latestSend = useRef<AppRouteParams['CodeEntry'] | null>(null);

  const { submitForm, isPending, errorText } = useFormSubmission(
    form,
    async ({ phone }) => {
      // Within the cooldown the server would refuse, and the code that it sent is still valid.
      if (
        latestSend.current?.phone !== phone ||
        Date.now() - latestSend.current.sentAtMs >= SIGN_IN_CODE_COOLDOWN_MS
      ) {
        await requestCode(firebase, { phone, language });
        latestSend.current = { phone, sentAtMs: Date.now() };
      }
      navigation.navigate('CodeEntry', latestSend.current);
    },
  );

  // The SMS can arrive although the response did not.
  const enterExistingCode = form.handleSubmit(({ phone }) =>
    navigation.navigate('CodeEntry', { phone, sentAtMs: 0 }),
  );

  return (
    <SignInLayout
      icon="phone-portrait-outline"
      title={t('auth.signIn')}
      explanation={t('auth.phoneExplanation')}
      errorText={errorText}
      submitButton={
        <AppButton
          label={t(errorText ? 'common.retry' : 'auth.sendCode')}
          isPending={isPending}
          onPress={submitForm}
        />
      }
      onBack={navigation.goBack}
    >
      <TextField
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        hint={t(
          defaultRegion ? 'auth.phoneHint' : 'auth.internationalPhoneHint',
        )}
        icon="call-outline"
        isLeftToRight
        autoFocus
        keyboardType="phone-pad"
        autoComplete="tel"
        textContentType="telephoneNumber"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {errorText !== null && (
        <AppButton
          variant="link"
          label={t('auth.haveCode')}
          onPress={enterExistingCode}
        />
      )}
      <LegalLinks />
    </SignInLayout>
  );
}
