import { limit, query, type Query } from 'firebase/firestore';
import { fetchCount } from './fetchQuery';
import type { ListItem, ListSource } from './listSource';
import { subscribeAfterRequest } from './subscribeAfterRequest';

/** The highest limit that the rules allow. A count up to it is billed as one read. */
const MAX_COUNTED_DOCUMENTS = 300;

/** Resolves to the first of the `queries` that select the fewest documents. */
async function selectNarrowestQuery(queries: Query[]): Promise<Query> {
  const counts = await Promise.all(
    queries.map(candidate =>
      fetchCount(query(candidate, limit(MAX_COUNTED_DOCUMENTS))),
    ),
  );
  return queries[counts.indexOf(Math.min(...counts))];
}

/**
 * For a list that the app filters, where each of `queries` selects all of its items and
 * some others. It reads the query with the fewest documents.
 */
export function createNarrowestListSource<Item extends ListItem>(
  queries: Query[],
  createSource: (selectedQuery: Query) => ListSource<Item>,
): ListSource<Item> {
  const source = createSource(queries[0]);
  if (queries.length === 1) {
    return source;
  }
  return {
    ...source,
    firstCursor: {
      ...source.firstCursor,
      subscribe: (onPage, onError, onParseError) =>
        subscribeAfterRequest(
          selectNarrowestQuery(queries),
          selectedQuery =>
            createSource(selectedQuery).firstCursor.subscribe(
              onPage,
              onError,
              onParseError,
            ),
          onError,
        ),
    },
  };
}
