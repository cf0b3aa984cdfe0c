import type { ReactNode } from 'react';
import { useShareLink, type ShareTarget } from '../hooks/useShareLink';
import { useLocale } from '../i18n/useLocale';
import IconButton from './IconButton';

export default function ShareButton(target: ShareTarget): ReactNode {
  const { t } = useLocale();
  const shareLink = useShareLink(target);
  return (
    <IconButton
      icon="share-social-outline"
      label={t('common.share')}
      onPress={shareLink}
    />
  );
}
