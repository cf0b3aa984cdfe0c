import type { ReactNode } from 'react';
import { formatPhoneNumber } from '../../../domain/auth/phoneNumber';
import {
  SIGN_IN_CODE_COOLDOWN_MS,
  SIGN_IN_CODE_LENGTH,
} from '../../../domain/auth/signInCode';
import { SECOND_MS } from '../../../domain/dateTime';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDuration } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import type { AppScreenProps } from '../../navigation/AppRouteParams';
import CodeInput from './CodeInput';
import SignInLayout from './SignInLayout';
import { useCodeEntry } from './useCodeEntry';

export default function CodeEntryScreen({
  navigation,
  route,
}: AppScreenProps<'CodeEntry'>): ReactNode {
  const { t } = useLocale();
  const { phone, sentAtMs } = route.params;
  const {
    code,
    codeStatus,
    requestErrorText,
    changeCode,
    verifyAction,
    resendAction,
  } = useCodeEntry(phone, navigation.setParams);
  const elapsedMs = Math.max(0, useCurrentTime(SECOND_MS).getTime() - sentAtMs);
  const cooldownSec = Math.ceil(
    (SIGN_IN_CODE_COOLDOWN_MS - elapsedMs) / SECOND_MS,
  );
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const isExhausted = codeStatus === 'exhausted';

  const resendButton = (
    <AppButton
      variant={isExhausted ? 'primary' : 'link'}
      label={
        cooldownSec > 0
          ? t('auth.resendIn', { duration: formatDuration(cooldownSec) })
          : t('auth.resend')
      }
      isDisabled={cooldownSec > 0}
      isPending={resendAction.isPending}
      onPress={resendAction.execute}
    />
  );
  const verifyButton = (
    <AppButton
      label={t(requestErrorText && isComplete ? 'common.retry' : 'auth.verify')}
      isDisabled={!isComplete}
      isPending={verifyAction.isPending}
      onPress={() => verifyAction.execute(code)}
    />
  );
  return (
    <SignInLayout
      icon="chatbubble-ellipses-outline"
      title={t('auth.codeTitle')}
      explanation={t('auth.codeExplanation')}
      errorText={requestErrorText}
      submitButton={isExhausted ? resendButton : verifyButton}
      onBack={navigation.goBack}
    >
      <AppText variant="screenTitle" isCentered>
        {formatPhoneNumber(phone)}
      </AppText>
      {isExhausted ? (
        <InlineNotice tone="danger" text={t('auth.newCodeRequired')} />
      ) : (
        <>
          <CodeInput
            value={code}
            isInvalid={codeStatus === 'incorrect'}
            onChangeText={changeCode}
          />
          {codeStatus === 'incorrect' && (
            <AppText variant="label" color="danger" role="alert" isCentered>
              {t('refusals.invalid-code')}
            </AppText>
          )}
          {resendButton}
        </>
      )}
    </SignInLayout>
  );
}
