import { useState, type ReactNode } from 'react';
import type { ReportTarget } from '../../../domain/moderation/contracts';
import { useRequireSignIn } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import IconButton from '../IconButton';
import ReportSheet from './ReportSheet';

interface ReportButtonProps {
  target: ReportTarget;
}

export default function ReportButton({ target }: ReportButtonProps): ReactNode {
  const { t } = useLocale();
  const requireSignIn = useRequireSignIn();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="flag-outline"
        color="textMuted"
        label={t('moderation.report')}
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      {isOpen && (
        <ReportSheet target={target} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
