import { DAY_MS } from '../../../domain/dateTime';
import { getServerTime } from '../../utils/serverClock';
import type { DraftFileManager } from './draftFileManager';
import type { DraftStore } from './draftStore';

const DRAFT_RETENTION_MS = 90 * DAY_MS;

/** No list shows a retained draft, so its files would otherwise stay until sign-out. */
export async function discardExpiredDrafts(
  draftStore: DraftStore,
  { deleteLocalDraft }: DraftFileManager,
): Promise<void> {
  const cutoff = new Date(getServerTime().getTime() - DRAFT_RETENTION_MS);
  const expiredDrafts = draftStore
    .getState()
    .drafts.filter(({ retainedAt }) => retainedAt && retainedAt <= cutoff);
  await Promise.all(expiredDrafts.map(({ id }) => deleteLocalDraft(id)));
}
