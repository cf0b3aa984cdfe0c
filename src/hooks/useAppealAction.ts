import { useNavigation } from '@react-navigation/native';
import type { ButtonAction } from '../components/AppButton';
import { useLocale } from '../i18n/useLocale';

/** Opens the ticket form, through which a suspended user appeals. */
export function useAppealAction(): ButtonAction {
  const { t } = useLocale();
  const navigation = useNavigation();
  return {
    label: t('moderation.appeal'),
    onPress: () => navigation.navigate('SupportTicketForm'),
  };
}
