import type { ReactNode } from 'react';
import { isolateUserText } from '../../../domain/text/bidi';
import { useLocale } from '../../i18n/useLocale';
import InlineNotice from '../feedback/InlineNotice';

interface HiddenNoticeProps {
  content: { hidden: boolean; moderationReason: string | null };
}

export default function HiddenNotice({
  content: { hidden, moderationReason },
}: HiddenNoticeProps): ReactNode {
  const { t } = useLocale();
  const reason =
    moderationReason === null
      ? t('moderation.defaultReason')
      : isolateUserText(moderationReason);
  return (
    hidden && (
      <InlineNotice
        tone="neutral"
        icon="eye-off"
        text={t('moderation.hiddenNotice', { reason })}
      />
    )
  );
}
