import type {
  Attachment,
  AttachmentInput,
  AttachmentOwner,
} from '../../../domain/media/attachment';
import type { CallerContext } from '../runtime/context';
import { verifyAttachments } from './attachments';

interface AttachmentChanges {
  /** The list to store, in the order of the input. */
  attachments: Attachment[];
  /** Their objects must be deleted after the commit. */
  removedAttachments: Attachment[];
}

/** Applies the full list that an edit sends. Only URLs absent from `storedAttachments` are verified. */
export async function reconcileAttachments(
  context: CallerContext,
  storedAttachments: Attachment[],
  inputs: AttachmentInput[],
  owner: AttachmentOwner,
): Promise<AttachmentChanges> {
  const inputUrls = inputs.map(({ url }) => url);
  const storedUrls = storedAttachments.map(({ url }) => url);
  const keptAttachments = storedAttachments.filter(({ url }) =>
    inputUrls.includes(url),
  );
  const addedAttachments = await verifyAttachments(
    context,
    inputs.filter(({ url }) => !storedUrls.includes(url)),
    owner,
  );
  return {
    attachments: [...keptAttachments, ...addedAttachments].sort(
      (first, second) =>
        inputUrls.indexOf(first.url) - inputUrls.indexOf(second.url),
    ),
    removedAttachments: storedAttachments.filter(
      ({ url }) => !inputUrls.includes(url),
    ),
  };
}
