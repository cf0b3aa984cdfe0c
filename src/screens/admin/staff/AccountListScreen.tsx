import { useState, type ReactNode } from 'react';
import FloatingAddButton from '../../../components/FloatingAddButton';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import PagedList from '../../../components/list/PagedList';
import TopTabs from '../../../components/TopTabs';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createAccountListSource,
  type AccountGroup,
} from '../../../services/administrationService';
import AccountRow from './AccountRow';

const ACCOUNT_GROUPS: AccountGroup[] = ['officer', 'admin', 'suspended'];

export default function AccountListScreen({
  navigation,
}: AppScreenProps<'AccountList'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const [group, setGroup] = useState<AccountGroup>('officer');
  const list = usePagedList(createAccountListSource(firebase, group));
  return (
    <ScreenLayout title={t('staff.title')} color="background">
      <TopTabs
        options={ACCOUNT_GROUPS.map(value => ({
          value,
          label: t(`staff.group.${value}`),
        }))}
        value={group}
        onChange={setGroup}
      />
      <PagedList
        list={list}
        isCompact
        ItemComponent={AccountRow}
        emptyState={{
          icon: 'people-outline',
          title: t('staff.emptyTitle'),
          message: t(
            group === 'suspended'
              ? 'staff.noSuspendedMessage'
              : 'staff.phoneHint',
          ),
        }}
      />
      <FloatingAddButton
        label={t('staff.add')}
        onPress={() => navigation.navigate('StaffForm', {})}
      />
    </ScreenLayout>
  );
}
