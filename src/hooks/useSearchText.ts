import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 300;

interface SearchText {
  typedText: string;
  setTypedText(text: string): void;
  /** The trimmed text, once the user has paused typing. */
  searchText: string;
}

export function useSearchText(): SearchText {
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
  return { typedText, setTypedText, searchText };
}
