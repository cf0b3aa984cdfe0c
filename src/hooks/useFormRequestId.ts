import { useState } from 'react';
import { createUniqueId } from '../utils/createUniqueId';

interface RequestIdentity {
  requestId: string;
  /** True if an earlier attempt had different content, which the server may have stored. */
  isEdited: boolean;
}

/** Returns a function that gives every attempt of one form the same `requestId`, so that it commits once. */
export function useFormRequestId(): (content: object) => RequestIdentity {
  const [requestId] = useState(createUniqueId);
  const [attemptedContents] = useState(() => new Set<string>());
  return content => {
    attemptedContents.add(JSON.stringify(content));
    return { requestId, isEdited: attemptedContents.size > 1 };
  };
}
