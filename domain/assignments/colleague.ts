import type * as z from 'zod';
import { selectDistricts, type District } from '../districts/district';
import { userSchema } from '../users/user';

/** The fields of an officer that their department and the admins see. */
export const colleagueSchema = userSchema.pick({
  id: true,
  displayName: true,
  isSupervisor: true,
  districtIds: true,
});

export type Colleague = z.infer<typeof colleagueSchema>;

/** An officer with no chosen district among `districts` covers all, and every officer covers a complaint without one. */
export function coversDistrict(
  { districtIds }: Pick<Colleague, 'districtIds'>,
  districtId: string | null,
  districts: District[],
): boolean {
  return (
    districtId === null ||
    selectDistricts(districts, districtIds).length === 0 ||
    districtIds.includes(districtId)
  );
}
