import type { LostFoundPost } from '../../../domain/lostFound/lostFoundPost';
import { RefusalError } from '../../../domain/refusal';
import type { PublicSettings } from '../../../domain/settings/settings';
import { formatLocalDate } from '../settings/localTime';
import { requireInsideServiceArea } from '../settings/requireInsideServiceArea';

/** Applies the checks that the input schema cannot, because they need `settings`. */
export function validatePostContent(
  content: Pick<LostFoundPost, 'itemDate' | 'lat' | 'lng'>,
  settings: PublicSettings,
  now: Date,
): void {
  const currentLocalDate = formatLocalDate(now, settings.timeZone);
  if (content.itemDate > currentLocalDate) {
    throw new RefusalError(
      'future-item-date',
      `itemDate=${content.itemDate} is after currentLocalDate=${currentLocalDate}`,
      { field: 'itemDate' },
    );
  }
  requireInsideServiceArea(content, settings);
}
