import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import OverflowMenu from '../../../components/dialogs/OverflowMenu';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';

export default function QueueMenu(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isSupervisor } = useSignedInUser();
  return (
    <OverflowMenu
      items={[
        {
          label: t('telephone.title'),
          icon: 'call-outline',
          onPress: () => navigation.navigate('StaffFiling'),
        },
        isSupervisor && {
          label: t('assignment.team'),
          icon: 'people-outline',
          onPress: () => navigation.navigate('TeamWorkload'),
        },
        {
          label: t('statistics.title'),
          icon: 'stats-chart-outline',
          onPress: () => navigation.navigate('Statistics'),
        },
        {
          label: t('officer.templates'),
          icon: 'documents-outline',
          onPress: () => navigation.navigate('ReplyTemplateList'),
        },
        {
          label: t('officer.export'),
          icon: 'download-outline',
          onPress: () => navigation.navigate('ComplaintExport'),
        },
      ]}
    />
  );
}
