import { complaintSchema } from '../../../domain/complaints/complaint';
import { isPubliclyVisible } from '../../../domain/complaints/publicComplaint';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import type { ReportTarget } from '../../../domain/moderation/contracts';
import {
  extractContent,
  type ReportedContent,
} from '../../../domain/moderation/reportedContent';
import { getComplaintReference } from '../complaints/complaintAccess';
import { parseOptionalDocument } from '../database/documents';
import { getPostReference } from '../lostFound/postDocuments';
import type { CallerContext } from '../runtime/context';
import { getThreadReference } from '../threads/threadReferences';

interface ReportedItem {
  authorId: string | null;
  content: ReportedContent;
}

/** Resolves to null unless the caller may read `target`. */
export async function findReportedItem(
  context: CallerContext,
  target: ReportTarget,
): Promise<ReportedItem | null> {
  switch (target.type) {
    case 'complaint': {
      const complaint = parseOptionalDocument(
        complaintSchema,
        await getComplaintReference(context, target.id).get(),
      );
      return complaint && isPubliclyVisible(complaint)
        ? { authorId: complaint.userId, content: extractContent(complaint) }
        : null;
    }
    case 'lostFoundPost': {
      const post = parseOptionalDocument(
        lostFoundPostSchema,
        await getPostReference(context, target.id).get(),
      );
      return post && !post.hidden
        ? { authorId: post.userId, content: extractContent(post) }
        : null;
    }
    case 'message': {
      const threadReference = getThreadReference(context, target.threadId);
      const [thread, message] = await context.firestore.getAll(
        threadReference,
        threadReference.collection('messages').doc(target.id),
      );
      const participantIds: string[] = thread.get('participantIds') ?? [];
      if (!message.exists || !participantIds.includes(context.caller.id)) {
        return null;
      }
      const text: string = message.get('text');
      return {
        authorId: message.get('senderId'),
        content: { title: null, text, photoIds: [], photos: [] },
      };
    }
  }
}
