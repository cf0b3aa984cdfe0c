import { documentIdSchema } from '../../domain/identifiers';
import type {
  NotificationTarget,
  NotificationTargetType,
} from '../../domain/notifications/notification';
import { APP_PATH_BY_ITEM_TYPE } from '../../domain/sharing/shareUrls';

const TARGET_TYPE_BY_PATH = new Map<string, NotificationTargetType>([
  [APP_PATH_BY_ITEM_TYPE.complaints, 'publicComplaint'],
  [APP_PATH_BY_ITEM_TYPE.announcements, 'announcement'],
  [APP_PATH_BY_ITEM_TYPE.posts, 'lostFoundPost'],
  ['complaints', 'complaint'],
  ['appointments', 'appointment'],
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
