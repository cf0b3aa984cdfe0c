import { useState } from 'react';
import { useSignedInUser } from '../../../hooks/useSession';
import {
  buildQueueQuery,
  type QueueQuery,
  type QueueRouteParams,
} from '../../../services/queueQuery';

export interface QueueQueryProps {
  queueQuery: QueueQuery;
  onChange(changes: QueueRouteParams): void;
}

interface QueueQueryState {
  queueQuery: QueueQuery;
  changeQuery(changes: QueueRouteParams): void;
}

/** An officer's query always has their own department, which the rules require. */
export function useQueueQuery(
  initialParams: QueueRouteParams = {},
): QueueQueryState {
  const { id, role, departmentId } = useSignedInUser();
  const [params, setParams] = useState(initialParams);
  const queueQuery = buildQueueQuery({
    ...params,
    ...(role === 'officer' && { departmentId, officerId: id }),
  });
  return {
    queueQuery,
    changeQuery: changes => setParams({ ...queueQuery, ...changes }),
  };
}
