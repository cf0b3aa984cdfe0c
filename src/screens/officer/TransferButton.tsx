import type { ReactNode } from 'react';
import AppButton from '../../components/AppButton';
import { useLocale } from '../../i18n/useLocale';

interface TransferButtonProps {
  onPress(): void;
}

export default function TransferButton({
  onPress,
}: TransferButtonProps): ReactNode {
  const { t } = useLocale();
  return (
    <AppButton
      isCompact
      variant="secondary"
      icon="swap-horizontal"
      label={t('officer.transfer')}
      onPress={onPress}
    />
  );
}
