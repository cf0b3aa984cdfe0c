import type { ReactNode } from 'react';
import { formatPhoneNumber } from '../../../domain/auth/phoneNumber';
import { useLocale } from '../../i18n/useLocale';
import { maxFontScales } from '../../theme/typography';
import AppText from '../AppText';
import ConfirmationDialog from '../dialogs/ConfirmationDialog';
import Panel from '../Panel';

interface NumberConfirmationDialogProps {
  /** E.164. */
  phone: string;
  isPending?: boolean;
  errorText?: string | null;
  onConfirm(): void;
  onClose(): void;
}

export default function NumberConfirmationDialog({
  phone,
  ...dialogProps
}: NumberConfirmationDialogProps): ReactNode {
  const { t } = useLocale();
  return (
    <ConfirmationDialog
      title={t('telephone.confirmTitle')}
      confirmLabel={t('telephone.confirmNumber')}
      cancelLabel={t('common.edit')}
      {...dialogProps}
    >
      {/* Precedes the message, which can fill a small screen at large text. */}
      <Panel color="primarySurface">
        <AppText
          variant="headline"
          isCentered
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScales.barTitle}
          numberOfLines={1}
        >
          {formatPhoneNumber(phone)}
        </AppText>
      </Panel>
      <AppText isCentered>{t('telephone.confirmMessage')}</AppText>
    </ConfirmationDialog>
  );
}
