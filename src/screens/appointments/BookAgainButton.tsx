import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import AppButton, { type AppButtonProps } from '../../components/AppButton';
import { useLocale } from '../../i18n/useLocale';

interface BookAgainButtonProps extends Pick<
  AppButtonProps,
  'variant' | 'isCompact'
> {
  serviceId: string;
}

export default function BookAgainButton({
  serviceId,
  ...buttonProps
}: BookAgainButtonProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <AppButton
      {...buttonProps}
      label={t('visit.bookAgain')}
      onPress={() => navigation.navigate('SlotPicker', { serviceId })}
    />
  );
}
