import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import { buildSearchTokens } from '../../../domain/lostFound/postSearch';
import type { Migration } from './migration';

const searchableFieldsSchema = lostFoundPostSchema.pick({
  title: true,
  description: true,
  category: true,
});

export const rebuildPostSearchTokens: Migration = {
  number: 1,
  description: 'Rebuild the search tokens of lost and found posts',
  collectionId: 'lostFoundPosts',
  computeFields: snapshot => ({
    searchTokens: buildSearchTokens(
      searchableFieldsSchema.parse(snapshot.data()),
    ),
  }),
};
