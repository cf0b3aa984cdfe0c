import {
  buildSharePageUrl,
  type SharedItemReference,
} from '../../domain/sharing/shareUrls';
import { useLocale } from '../i18n/useLocale';
import { useDependencies } from '../platform/DependenciesContext';
import { useAsyncAction } from './useAsyncAction';

export interface ShareTarget extends SharedItemReference {
  title: string;
}

/** Returns a function that opens the share sheet with a public item's title and page. */
export function useShareLink({ title, ...item }: ShareTarget): () => void {
  const { language } = useLocale();
  const { fileSharing, functionsUrl } = useDependencies();
  return useAsyncAction(() =>
    fileSharing.shareText(
      `${title}\n${buildSharePageUrl(functionsUrl, item, language)}`,
    ),
  ).execute;
}
