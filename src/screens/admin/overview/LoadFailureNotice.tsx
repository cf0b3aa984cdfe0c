import type { ReactNode } from 'react';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useErrorText } from '../../../hooks/useErrorText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { RemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';

interface LoadFailureNoticeProps {
  remoteValue: RemoteValue<unknown>;
  /** Defaults to the error's description. */
  text?: string;
}

/** Renders nothing offline, where the screen's banner is shown. */
export default function LoadFailureNotice({
  remoteValue: { error, isRefreshing, refresh },
  text,
}: LoadFailureNoticeProps): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { describeError } = useErrorText();
  return (
    isOnline &&
    error !== null &&
    !isRefreshing && (
      <InlineNotice
        tone="danger"
        text={text ?? describeError(error)}
        actions={[{ label: t('common.retry'), onPress: refresh }]}
      />
    )
  );
}
