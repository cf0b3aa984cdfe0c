import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseSearchTerms } from '../../../../domain/text/searchText';
import SearchField from '../../../components/form/SearchField';
import ListHeader from '../../../components/list/ListHeader';
import { useSearchText } from '../../../hooks/useSearchText';
import { useLocale } from '../../../i18n/useLocale';
import ComplaintSearchResults from './ComplaintSearchResults';

interface ComplaintSearchProps {
  placeholder?: string;
  autoFocus?: boolean;
  /** Shown while the search has no word. It stays mounted, so it keeps its state. */
  children: ReactNode;
}

export default function ComplaintSearch({
  placeholder,
  autoFocus,
  children,
}: ComplaintSearchProps): ReactNode {
  const { t } = useLocale();
  const { typedText, setTypedText, searchText } = useSearchText();
  const isSearching = parseSearchTerms(searchText).length > 0;
  return (
    <>
      <ListHeader>
        <SearchField
          label={t('queue.searchLabel')}
          placeholder={placeholder}
          value={typedText}
          autoFocus={autoFocus}
          onChangeText={setTypedText}
        />
      </ListHeader>
      <View style={isSearching ? styles.hidden : styles.content}>
        {children}
      </View>
      {isSearching && <ComplaintSearchResults searchText={searchText} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
});
