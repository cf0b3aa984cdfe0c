import { documentIdSchema } from '../../domain/identifiers';
import type {
  NotificationTarget,
  NotificationTargetType,
} from '../../domain/notifications/notification';

const TARGET_TYPE_BY_PATH = new Map<string, NotificationTargetType>([
  ['complaints', 'complaint'],
  ['public-complaints', 'publicComplaint'],
  ['appointments', 'appointment'],
  ['posts', 'lostFoundPost'],
  ['threads', 'thread'],
  ['tickets', 'supportTicket'],
]);

/** Parses `jiwar://<path>/<id>`. Returns null for any other URL. */
export function parseDeepLink(url: string): NotificationTarget | null {
  const [, path = '', targetId] =
    /^jiwar:\/\/([^/]+)\/([^/?#]+)\/?(?:[?#].*)?$/i.exec(url) ?? [];
  const targetType = TARGET_TYPE_BY_PATH.get(path);
  return targetType && documentIdSchema.safeParse(targetId).success
    ? { targetType, targetId }
    : null;
}
