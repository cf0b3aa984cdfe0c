import { useRef } from 'react';
import { createUniqueId } from '../utils/createUniqueId';

interface ContentRequestId {
  /** Returns the same id while `content` is unchanged, so a retry is not duplicated and an edit is not dropped. */
  getRequestId(content: string): string;
  resetRequestId(): void;
}

export function useContentRequestId(): ContentRequestId {
  const latestRequest = useRef<{ content: string; requestId: string } | null>(
    null,
  );
  return {
    getRequestId(content) {
      if (latestRequest.current?.content !== content) {
        latestRequest.current = { content, requestId: createUniqueId() };
      }
      return latestRequest.current.requestId;
    },
    resetRequestId() {
      latestRequest.current = null;
    },
  };
}
