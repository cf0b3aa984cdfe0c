import type { ReactNode } from 'react';
import { useLocale } from '../i18n/useLocale';
import AppButton from './AppButton';

/** Ends a submission of several requests after the one in flight. */
export interface StopAction {
  isStopping: boolean;
  onStop(): void;
}

export default function StopButton({
  isStopping,
  onStop,
}: StopAction): ReactNode {
  const { t } = useLocale();
  return (
    <AppButton
      variant="secondary"
      isCompact
      label={t(isStopping ? 'common.stopping' : 'common.stop')}
      isPending={isStopping}
      onPress={onStop}
    />
  );
}
