import { useState, type ReactNode } from 'react';
import FloatingAddButton from '../../../components/FloatingAddButton';
import SearchField from '../../../components/form/SearchField';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ListHeader from '../../../components/list/ListHeader';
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
import { useAccountSearch } from './useAccountSearch';

const ACCOUNT_GROUPS: AccountGroup[] = ['officer', 'admin', 'suspended'];

export default function AccountListScreen({
  navigation,
}: AppScreenProps<'AccountList'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const [group, setGroup] = useState<AccountGroup>('officer');
  const [searchText, setSearchText] = useState('');
  const accounts = usePagedList(createAccountListSource(firebase, group));
  const list = useAccountSearch(accounts, searchText);
  const emptyMessage = t(
    group === 'suspended' ? 'staff.noSuspendedMessage' : 'staff.phoneHint',
  );
  return (
    <ScreenLayout title={t('staff.title')}>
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
        header={
          <ListHeader>
            <SearchField
              label={t('common.search')}
              placeholder={t('staff.searchPlaceholder')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </ListHeader>
        }
        emptyState={{
          icon: 'people-outline',
          title: t(searchText ? 'common.noMatches' : 'staff.emptyTitle'),
          message: searchText ? t('staff.noMatchesMessage') : emptyMessage,
        }}
      />
      <FloatingAddButton
        label={t('staff.add')}
        onPress={() => navigation.navigate('StaffForm', {})}
      />
    </ScreenLayout>
  );
}
