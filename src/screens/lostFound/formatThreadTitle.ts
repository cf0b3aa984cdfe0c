import type { TFunction } from 'i18next';
import {
  isThreadOwnerDeleted,
  type Thread,
} from '../../../domain/threads/thread';

export function formatThreadTitle(thread: Thread, t: TFunction): string {
  return (
    thread.contextTitle ??
    t(
      isThreadOwnerDeleted(thread)
        ? 'threads.deletedPost'
        : 'moderation.hiddenPostTitle',
    )
  );
}
