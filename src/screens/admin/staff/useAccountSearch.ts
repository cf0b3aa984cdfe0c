import { useEffect } from 'react';
import { formatPhoneNumber } from '../../../../domain/auth/phoneNumber';
import { includesSearchText } from '../../../../domain/text/searchText';
import type { User } from '../../../../domain/users/user';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import type { PagedListState } from '../../../hooks/usePagedList';

/** Filters `list` by name, phone number and department. A search loads every remaining page. */
export function useAccountSearch(
  list: PagedListState<User>,
  searchText: string,
): PagedListState<User> {
  const { getDepartmentName } = useCatalogueNames();
  const { value, loadNextPage } = list;
  const isSearching = searchText.trim() !== '';
  useEffect(() => {
    if (isSearching && value?.hasMore) {
      loadNextPage();
    }
  }, [isSearching, value, loadNextPage]);

  if (!isSearching || !value) {
    return list;
  }
  const items = value.items.filter(({ displayName, phone, departmentId }) =>
    includesSearchText(
      [
        displayName,
        phone,
        formatPhoneNumber(phone),
        getDepartmentName(departmentId),
      ].join(' '),
      searchText,
    ),
  );
  const coverage = value.hasMore ? 'partial' : value.coverage;
  return { ...list, value: { items, hasMore: false, coverage } };
}
