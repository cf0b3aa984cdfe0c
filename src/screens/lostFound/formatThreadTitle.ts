import type { TFunction } from 'i18next';
import type { Thread } from '../../../domain/threads/thread';

export function formatThreadTitle(
  { contextTitle, participantNames, ownerId }: Thread,
  t: TFunction,
): string {
  const isOwnerDeleted = participantNames[ownerId] === null;
  return (
    contextTitle ??
    t(isOwnerDeleted ? 'threads.deletedPost' : 'moderation.hiddenPostTitle')
  );
}
