import type { Query } from 'firebase-admin/firestore';
import type {
  countDistrictFollowersContract,
  setFollowedDistrictsContract,
} from '../../../domain/announcements/contracts';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { requireNewDistrictsExist } from '../districts/requireNewDistrictsExist';
import type { CallerContext, ServerContext } from '../runtime/context';

/** Matches each follower once. An empty `districtIds` matches the followers of every district. */
export function buildFollowerQuery(
  { firestore }: ServerContext,
  districtIds: string[],
): Query {
  const users = firestore.collection('users');
  return districtIds.length === 0
    ? users.where('isDistrictFollower', '==', true)
    : users.where('followedDistrictIds', 'array-contains-any', districtIds);
}

export async function countDistrictFollowers(
  context: CallerContext,
  { districtIds }: CallableInput<typeof countDistrictFollowersContract>,
): Promise<CallableResult<typeof countDistrictFollowersContract>> {
  const snapshot = await buildFollowerQuery(context, districtIds).count().get();
  return { followerCount: snapshot.data().count };
}

export async function setFollowedDistricts(
  context: CallerContext,
  { districtIds }: CallableInput<typeof setFollowedDistrictsContract>,
): Promise<void> {
  const { firestore, caller } = context;
  await requireNewDistrictsExist(
    context,
    districtIds,
    caller.followedDistrictIds ?? [],
  );
  await firestore
    .batch()
    .update(firestore.doc(`users/${caller.id}`), {
      followedDistrictIds: districtIds,
      isDistrictFollower: districtIds.length > 0,
    })
    .commit();
}
