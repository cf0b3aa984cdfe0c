import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createComplaintSupportListSource } from '../../services/followingService';
import SupportedComplaintCard from './SupportedComplaintCard';

export default function SupportedComplaintList(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const list = usePagedList(
    createComplaintSupportListSource(firebase, user.id),
  );
  return (
    <PagedList
      list={list}
      ItemComponent={SupportedComplaintCard}
      emptyState={{
        icon: 'thumbs-up-outline',
        title: t('following.supported.emptyTitle'),
        message: t('following.supported.emptyMessage'),
        action: {
          label: t('following.supported.browse'),
          onPress: () =>
            navigation.navigate('CitizenTabs', {
              screen: 'Complaints',
              params: { section: 'public' },
            }),
        },
      }}
    />
  );
}
