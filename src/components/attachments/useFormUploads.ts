import { useRef, useState } from 'react';
import {
  photoInputSchema,
  type PhotoInput,
} from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';
import { useIsMountedRef } from '../../hooks/useIsMountedRef';
import type { UploadOwner } from '../../stores/media/uploadManager';
import { useStores } from '../../stores/StoresContext';

export interface FormUploads {
  /** Includes a pick whose photos are still being resized. */
  hasUnfinishedUploads: boolean;
  /** Makes `finishUploads` wait for such a pick. */
  trackAddition(addition: Promise<void>): Promise<void>;
  /** Waits for the uploads and retries failed ones. Rejects if a photo still fails, or the form unmounts. */
  finishUploads(): Promise<PhotoInput[]>;
  /** Fails the running upload, and makes a pending `finishUploads` reject at once. */
  stopUpload(): void;
}

/** Lets a form's submission wait for the photos of `owner`. */
export function useFormUploads(owner: UploadOwner): FormUploads {
  const { uploadManager } = useStores();
  const pendingAddition = useRef<Promise<void> | null>(null);
  const rejectWait = useRef<(() => void) | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const isMounted = useIsMountedRef();

  function hasPendingUpload(): boolean {
    return owner.listAttachments().some(({ upload }) => upload === null);
  }

  function trackAddition(addition: Promise<void>): Promise<void> {
    setIsAdding(true);
    pendingAddition.current = addition.finally(() => {
      setIsAdding(false);
      pendingAddition.current = null;
    });
    return pendingAddition.current;
  }

  async function uploadPendingPhotos(): Promise<void> {
    // Checked again after the uploads, so that a pick that started meanwhile is included.
    while (pendingAddition.current || hasPendingUpload()) {
      await pendingAddition.current;
      await uploadManager.uploadAttachments(owner);
    }
  }

  async function finishUploads(): Promise<PhotoInput[]> {
    const failure = new RefusalError(
      'upload-failed',
      `a photo of ownerType=${owner.ownerType} did not upload while its form was open`,
    );
    try {
      await new Promise((resolve, reject) => {
        rejectWait.current = () => reject(failure);
        uploadPendingPhotos().then(resolve, reject);
      });
    } catch (error) {
      throw error instanceof RefusalError ? error : failure;
    }
    if (!isMounted.current) {
      throw failure;
    }
    return owner
      .listAttachments()
      .map(({ upload }) => photoInputSchema.parse(upload));
  }

  function stopUpload(): void {
    rejectWait.current?.();
    uploadManager.failRunningUpload(owner);
  }

  return {
    hasUnfinishedUploads: isAdding || hasPendingUpload(),
    trackAddition,
    finishUploads,
    stopUpload,
  };
}
