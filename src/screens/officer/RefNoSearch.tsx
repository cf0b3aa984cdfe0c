import type { ReactNode } from 'react';
import { parseRefNo } from '../../../domain/complaints/referenceNumber';
import EmptyState from '../../components/feedback/EmptyState';
import SearchField from '../../components/form/SearchField';
import ListHeader from '../../components/list/ListHeader';
import { useSearchText } from '../../hooks/useSearchText';
import { useLocale } from '../../i18n/useLocale';
import RefNoResults from './RefNoResults';

interface RefNoSearchProps {
  /** Shown while the search field is empty. */
  children: ReactNode;
}

export default function RefNoSearch({ children }: RefNoSearchProps): ReactNode {
  const { t } = useLocale();
  const { typedText, setTypedText, searchText } = useSearchText();
  // A sequence number alone refers to the current year.
  const refNo =
    parseRefNo(searchText) ??
    parseRefNo(`${new Date().getFullYear()} ${searchText}`);
  const results = refNo ? (
    <RefNoResults refNo={refNo} />
  ) : (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatches')}
      message={t('officer.refNoFormat')}
    />
  );
  return (
    <>
      <ListHeader>
        <SearchField
          label={t('officer.searchByRefNo')}
          value={typedText}
          onChangeText={setTypedText}
        />
      </ListHeader>
      {searchText === '' ? children : results}
    </>
  );
}
