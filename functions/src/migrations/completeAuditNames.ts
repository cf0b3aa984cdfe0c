import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { announcementSchema } from '../../../domain/announcements/announcement';
import {
  auditEntrySchema,
  type AuditEntry,
} from '../../../domain/audit/auditEntry';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import {
  buildUntranslatedName,
  describeAnnouncementTarget,
  describePostTarget,
  describeUserTarget,
  findStaffName,
} from '../audit/auditTargets';
import { parseDocument, parseOptionalDocument } from '../database/documents';
import { parseActiveUser } from '../users/findActiveUser';
import type { Migration } from './migration';

type ReadDocument = (path: string) => Promise<DocumentSnapshot>;

async function findTargetFields(
  { targetType, targetId, details }: AuditEntry,
  readDocument: ReadDocument,
): Promise<Partial<AuditEntry> | null> {
  async function findPostFields(): Promise<Partial<AuditEntry> | null> {
    const post = parseOptionalDocument(
      lostFoundPostSchema,
      await readDocument(`lostFoundPosts/${targetId}`),
    );
    return post && { ...describePostTarget(post), targetType };
  }

  switch (targetType) {
    case 'user': {
      const user = parseActiveUser(await readDocument(`users/${targetId}`));
      return user && describeUserTarget(user);
    }
    case 'announcement': {
      const announcement = parseOptionalDocument(
        announcementSchema,
        await readDocument(`announcements/${targetId}`),
      );
      return announcement && describeAnnouncementTarget(announcement);
    }
    case 'officeClosure': {
      const closure = await readDocument(`officeClosures/${targetId}`);
      const reason = details.reason ?? closure.get('reason');
      return reason ? { targetName: buildUntranslatedName(reason) } : null;
    }
    case 'lostFoundPost':
      return findPostFields();
    case 'abuseReport': {
      const refNo = (await readDocument(`complaints/${targetId}`)).get('refNo');
      return refNo ? { details: { ...details, refNo } } : findPostFields();
    }
    default:
      return null;
  }
}

/** Earlier names were not kept, so an entry gets the current ones, or none if their document is deleted. */
export const completeAuditNames: Migration = {
  number: 15,
  description:
    "Add the actor's and the remaining targets' names to audit entries",
  collectionId: 'auditLog',
  async computeFields(snapshot, transaction) {
    const readDocument: ReadDocument = path =>
      transaction.get(snapshot.ref.firestore.doc(path));
    if (snapshot.get('actorName') !== undefined) {
      return {};
    }
    const entry = parseDocument(auditEntrySchema, snapshot);
    const actor = entry.actorId
      ? parseActiveUser(await readDocument(`users/${entry.actorId}`))
      : null;
    return {
      actorName: findStaffName(actor),
      ...(entry.targetName === null &&
        (await findTargetFields(entry, readDocument))),
    };
  },
};
