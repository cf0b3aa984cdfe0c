import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseRefNo } from '../../../domain/complaints/referenceNumber';
import EmptyState from '../../components/feedback/EmptyState';
import SearchField from '../../components/form/SearchField';
import ListHeader from '../../components/list/ListHeader';
import { useSearchText } from '../../hooks/useSearchText';
import { useLocale } from '../../i18n/useLocale';
import { getServerTime } from '../../utils/serverClock';
import RefNoResults from './RefNoResults';

const SEQUENCE_NUMBER_LENGTH = 6;

/** A sequence number alone refers to the current year, even if it starts like a year. */
function parseSearchText(text: string): string | null {
  const currentYearRefNo =
    text.length <= SEQUENCE_NUMBER_LENGTH
      ? parseRefNo(`${getServerTime().getFullYear()} ${text}`)
      : null;
  return currentYearRefNo ?? parseRefNo(text);
}

interface RefNoSearchProps {
  /** Shown while the search field is empty. It stays mounted, so it keeps its filters. */
  children: ReactNode;
}

export default function RefNoSearch({ children }: RefNoSearchProps): ReactNode {
  const { t } = useLocale();
  const { typedText, setTypedText, searchText } = useSearchText();
  const isSearching = searchText !== '';
  const refNo = parseSearchText(searchText);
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
      <View style={isSearching ? styles.hidden : styles.content}>
        {children}
      </View>
      {isSearching && results}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
});
