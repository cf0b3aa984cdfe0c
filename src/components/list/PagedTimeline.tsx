import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PagedListState } from '../../hooks/usePagedList';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import InlineNotice from '../feedback/InlineNotice';
import RemoteContent from '../feedback/RemoteContent';
import Timeline, { type TimelineEntry } from '../Timeline';

interface PagedTimelineProps<Item> {
  /** Newest first. The timeline shows it oldest first. */
  list: PagedListState<Item>;
  getEntry(item: Item): TimelineEntry;
}

export default function PagedTimeline<Item>({
  list,
  getEntry,
}: PagedTimelineProps<Item>): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  // The screen's document can come from a saved list, and its other sections must stay in view.
  if (!isOnline && list.value === undefined) {
    return (
      <InlineNotice
        tone="neutral"
        icon="cloud-offline-outline"
        text={t('common.offlineMessage')}
      />
    );
  }
  return (
    <RemoteContent remoteValue={list}>
      {({ items, hasMore }) => (
        <>
          {hasMore && (
            <AppButton
              variant="link"
              label={t('common.showEarlier')}
              isDisabled={!isOnline}
              onPress={list.loadNextPage}
            />
          )}
          {items.length > 0 && (
            <Timeline entries={items.map(getEntry).reverse()} />
          )}
        </>
      )}
    </RemoteContent>
  );
}
