import type { DocumentReference } from 'firebase-admin/firestore';
import { DISTRICT_INDEX_PATH } from '../../../domain/districts/district';
import type { LostFoundPost } from '../../../domain/lostFound/lostFoundPost';
import { RefusalError } from '../../../domain/refusal';
import type { PublicSettings } from '../../../domain/settings/settings';
import type { ServerContext } from '../runtime/context';
import { getPublicSettingsReference } from '../settings/loadSettings';
import { formatLocalDate } from '../settings/localTime';
import { requireInsideServiceArea } from '../settings/requireInsideServiceArea';

/** The documents by which a post's content is validated and given its district. */
export function listPostContentReads(
  context: ServerContext,
): DocumentReference[] {
  return [
    getPublicSettingsReference(context),
    context.firestore.doc(DISTRICT_INDEX_PATH),
  ];
}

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
