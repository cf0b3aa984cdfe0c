import { useRef, useState, type ReactNode } from 'react';
import {
  normaliseSignInCode,
  SIGN_IN_CODE_COOLDOWN_MS,
  SIGN_IN_CODE_LENGTH,
} from '../../../domain/auth/signInCode';
import { SECOND_MS } from '../../../domain/dateTime';
import { isRefusal } from '../../../domain/refusal';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDuration } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  requestCode,
  signInWithToken,
  verifyCode,
} from '../../services/authService';
import { waitForSessionUser } from '../../stores/sessionLifecycle';
import { useStores } from '../../stores/StoresContext';
import CodeInput from './CodeInput';
import SignInLayout from './SignInLayout';

/** A pasted or autofilled code is appended to the field's text, and replaces `currentCode`. */
function extractCode(text: string, currentCode: string): string {
  const digits = normaliseSignInCode(text);
  const startIndex =
    digits.startsWith(currentCode) &&
    digits.length >= currentCode.length + SIGN_IN_CODE_LENGTH
      ? currentCode.length
      : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}

export default function CodeEntryScreen({
  navigation,
  route,
}: AppScreenProps<'CodeEntry'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { sessionStore } = useStores();
  const { phone, sentAtMs } = route.params;
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<{
    text: string;
    isCodeInvalid: boolean;
  } | null>(null);
  // A code works once, so a retry after a failed sign-in reuses its token.
  const token = useRef<string | null>(null);
  const elapsedMs = Math.max(0, useCurrentTime(SECOND_MS).getTime() - sentAtMs);
  const cooldownSec = Math.ceil(
    (SIGN_IN_CODE_COOLDOWN_MS - elapsedMs) / SECOND_MS,
  );

  function showFailure(text: string, error: unknown): void {
    setFailure({ text, isCodeInvalid: isRefusal(error, 'invalid-code') });
  }

  const verifyCodeAction = useServerAction(async (enteredCode: string) => {
    setFailure(null);
    token.current ??= (
      await verifyCode(firebase, { phone, code: enteredCode, language })
    ).token;
    await signInWithToken(firebase, token.current);
    await waitForSessionUser(sessionStore);
  }, showFailure);

  const resendCodeAction = useServerAction(async () => {
    await requestCode(firebase, { phone, language });
    navigation.setParams({ sentAtMs: Date.now() });
    token.current = null;
    setCode('');
    setFailure(null);
  }, showFailure);

  function changeCode(text: string): void {
    const digits = extractCode(text, code);
    if (digits === code) {
      return;
    }
    setCode(digits);
    setFailure(null);
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      verifyCodeAction.execute(digits);
    }
  }

  const requestErrorText =
    failure && !failure.isCodeInvalid ? failure.text : null;
  return (
    <SignInLayout
      icon="chatbubble-ellipses-outline"
      title={t('auth.codeTitle')}
      explanation={t('auth.codeExplanation')}
      errorText={requestErrorText}
      submitButton={
        <AppButton
          label={t(requestErrorText ? 'common.retry' : 'auth.verify')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isPending={verifyCodeAction.isPending}
          onPress={() => verifyCodeAction.execute(code)}
        />
      }
      onBack={navigation.goBack}
    >
      <AppText variant="screenTitle" isCentered>
        {isolateLeftToRight(phone)}
      </AppText>
      <CodeInput
        value={code}
        isInvalid={failure?.isCodeInvalid ?? false}
        onChangeText={changeCode}
      />
      {failure?.isCodeInvalid && (
        <AppText variant="label" color="danger" role="alert" isCentered>
          {failure.text}
        </AppText>
      )}
      <AppButton
        variant="link"
        label={
          cooldownSec > 0
            ? t('auth.resendIn', { duration: formatDuration(cooldownSec) })
            : t('auth.resend')
        }
        isDisabled={cooldownSec > 0}
        isPending={resendCodeAction.isPending}
        onPress={resendCodeAction.execute}
      />
    </SignInLayout>
  );
}
