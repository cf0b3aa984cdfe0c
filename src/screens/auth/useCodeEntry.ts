import { useRef, useState } from 'react';
import {
  normaliseSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '../../../domain/auth/signInCode';
import { isRefusal } from '../../../domain/refusal';
import { useServerAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { signInWithToken, verifyCode } from '../../services/authService';
import { waitForSessionUser } from '../../stores/sessionLifecycle';
import { useStores } from '../../stores/StoresContext';
import { useSendCode } from './useSendCode';

interface CodeEntry {
  code: string;
  /** `exhausted` lasts until a new code is sent. */
  codeStatus: 'unverified' | 'incorrect' | 'exhausted';
  /** A failure that does not concern the digits. */
  requestErrorText: string | null;
  changeCode(text: string): void;
  verifyAction: AsyncAction<[code: string]>;
  resendAction: AsyncAction;
}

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

export function useCodeEntry(
  phone: string,
  onResend: (send: { sentAtMs: number }) => void,
): CodeEntry {
  const { language } = useLocale();
  const { firebase } = useDependencies();
  const { sessionStore, preferencesStore } = useStores();
  const sendCode = useSendCode();
  const [code, setCode] = useState('');
  const [codeStatus, setCodeStatus] =
    useState<CodeEntry['codeStatus']>('unverified');
  const [requestErrorText, setRequestErrorText] = useState<string | null>(null);
  // Sending one of these again would consume an attempt.
  const incorrectCodes = useRef(new Set<string>());
  // A retry after a failed sign-in reuses the token, which outlasts the verified code.
  const token = useRef<string | null>(null);

  function rejectCode(digits: string, isExhausted: boolean): void {
    incorrectCodes.current.add(digits);
    setCode('');
    setCodeStatus(isExhausted ? 'exhausted' : 'incorrect');
  }

  const verifyAction = useServerAction(
    async (digits: string) => {
      setRequestErrorText(null);
      const installationId = preferencesStore
        .getState()
        .getOrCreateInstallationId();
      try {
        token.current ??= (
          await verifyCode(firebase, {
            phone,
            code: digits,
            language,
            installationId,
          })
        ).token;
      } catch (error) {
        if (isRefusal(error, 'invalid-code')) {
          return rejectCode(digits, error.details.remainingAttemptCount === 0);
        }
        throw error;
      }
      await signInWithToken(firebase, token.current);
      await waitForSessionUser(sessionStore);
    },
    errorText => setRequestErrorText(errorText),
  );

  const resendAction = useServerAction(
    async () => {
      setRequestErrorText(null);
      onResend(await sendCode(phone));
      incorrectCodes.current.clear();
      token.current = null;
      setCode('');
      setCodeStatus('unverified');
    },
    errorText => setRequestErrorText(errorText),
  );

  function changeCode(text: string): void {
    const digits = extractCode(text, code);
    if (digits === code || verifyAction.isPending) {
      return;
    }
    setRequestErrorText(null);
    if (incorrectCodes.current.has(digits)) {
      return rejectCode(digits, false);
    }
    setCode(digits);
    setCodeStatus('unverified');
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      verifyAction.execute(digits);
    }
  }

  return {
    code,
    codeStatus,
    requestErrorText,
    changeCode,
    verifyAction,
    resendAction,
  };
}
