import { useState, type ComponentType, type ReactNode } from 'react';
import { includesSearchText } from '../../../../domain/text/searchText';
import type { ButtonAction } from '../../../components/AppButton';
import FloatingAddButton from '../../../components/FloatingAddButton';
import SearchField from '../../../components/form/SearchField';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ListHeader from '../../../components/list/ListHeader';
import PagedList, {
  type ListItemProps,
} from '../../../components/list/PagedList';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { getSinglePageList } from '../../../hooks/usePagedList';
import type { RemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import type { CatalogueEntry } from './CatalogueCard';

interface CatalogueListLayoutProps<Entry> {
  title: string;
  entries: RemoteValue<Entry[]>;
  ItemComponent: ComponentType<ListItemProps<Entry>>;
  addAction: ButtonAction;
}

export default function CatalogueListLayout<Entry extends CatalogueEntry>({
  title,
  entries,
  ItemComponent,
  addAction,
}: CatalogueListLayoutProps<Entry>): ReactNode {
  const { t } = useLocale();
  const { getDepartmentName } = useCatalogueNames();
  const [searchText, setSearchText] = useState('');
  const list = getSinglePageList(entries, items =>
    items.filter(({ nameAr, nameEn, departmentId = null }) =>
      includesSearchText(
        `${nameAr} ${nameEn} ${getDepartmentName(departmentId)}`,
        searchText,
      ),
    ),
  );
  return (
    <ScreenLayout title={title} color="background">
      <ListHeader>
        <SearchField
          label={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ListHeader>
      <PagedList
        list={list}
        ItemComponent={ItemComponent}
        emptyState={{
          icon: 'albums-outline',
          title: t(searchText ? 'common.noMatches' : 'catalogue.emptyTitle'),
          message: t(
            searchText
              ? 'catalogue.noMatchesMessage'
              : 'catalogue.emptyMessage',
          ),
          action: searchText ? undefined : addAction,
        }}
      />
      <FloatingAddButton {...addAction} />
    </ScreenLayout>
  );
}
