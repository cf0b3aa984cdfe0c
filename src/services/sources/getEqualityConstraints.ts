import { where, type QueryFieldFilterConstraint } from 'firebase/firestore';

/** Returns one `==` constraint for each filter that is set. A null value means that the filter is off. */
export function getEqualityConstraints(
  filters: Record<string, string | boolean | null>,
): QueryFieldFilterConstraint[] {
  return Object.entries(filters)
    .filter(([, value]) => value !== null)
    .map(([field, value]) => where(field, '==', value));
}
