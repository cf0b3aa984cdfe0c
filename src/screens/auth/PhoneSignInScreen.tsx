import type { ReactNode } from 'react';
import * as z from 'zod';
import { createMobileNumberSchema } from '../../../domain/auth/phoneNumber';
import { convertToLatinDigits } from '../../../domain/text/normalisation';
import AppButton from '../../components/AppButton';
import TextField from '../../components/form/TextField';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useRemoteGovernorate } from '../../hooks/useGovernorate';
import { useNavigateIfMounted } from '../../hooks/useNavigateIfMounted';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import LegalLinks from './LegalLinks';
import SignInLayout from './SignInLayout';
import { useSendCode } from './useSendCode';

/** Until the settings have loaded, only the server knows the region of a national number. */
const unparsedPhoneSchema = z
  .string()
  .trim()
  .min(1)
  .transform(convertToLatinDigits);

export default function PhoneSignInScreen({
  navigation,
}: AppScreenProps<'PhoneSignIn'>): ReactNode {
  const { t } = useLocale();
  const sendCode = useSendCode();
  const navigateIfMounted = useNavigateIfMounted();
  const governorate = useRemoteGovernorate().value;
  const phoneSchema = governorate
    ? createMobileNumberSchema(governorate.settings?.defaultPhoneRegion ?? null)
    : unparsedPhoneSchema;
  const form = useValidatedForm(z.object({ phone: phoneSchema }), {
    phone: '',
  });

  const { submitForm, isPending, errorText } = useFormSubmission(
    form,
    async ({ phone }) =>
      navigateIfMounted('CodeEntry', { phone, ...(await sendCode(phone)) }),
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
          governorate?.settings === null
            ? 'auth.internationalPhoneHint'
            : 'auth.phoneHint',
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
