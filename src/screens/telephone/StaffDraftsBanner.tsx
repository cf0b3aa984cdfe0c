import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import UnsentItemsBanner from '../../components/feedback/UnsentItemsBanner';
import { useStaffDrafts } from '../../hooks/useOwnDrafts';
import { useLocale } from '../../i18n/useLocale';

export default function StaffDraftsBanner(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const count = useStaffDrafts().length;
  return (
    count > 0 && (
      <UnsentItemsBanner
        label={t('telephone.draftCount', { count })}
        onPress={() => navigation.navigate('StaffFiling')}
      />
    )
  );
}
