import type { CallableInput } from '../../../domain/callableContract';
import type { removeUploadContract } from '../../../domain/storage/contracts';
import type { CallerContext } from '../runtime/context';
import { deleteUpload } from './deleteUpload';
import type { StorageContext } from './storageContext';
import { isUploader } from './uploadRecord';

/** Leaves a verified upload to the cleanup job, because its owner document may be about to commit. */
export function removeUpload(
  context: CallerContext & StorageContext,
  { url }: CallableInput<typeof removeUploadContract>,
): Promise<void> {
  return deleteUpload(
    context,
    url,
    upload =>
      isUploader(upload, context.caller.id) && upload.ownerIds.length === 0,
  );
}
