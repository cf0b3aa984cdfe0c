import type * as z from 'zod';
import { userSchema } from '../users/user';

/** The fields of an officer that their department and the admins see. */
export const colleagueSchema = userSchema.pick({
  id: true,
  displayName: true,
  isSupervisor: true,
  districtIds: true,
});

export type Colleague = z.infer<typeof colleagueSchema>;

/** An officer without chosen districts covers all, and every officer covers a complaint without a district. */
export function coversDistrict(
  { districtIds }: Pick<Colleague, 'districtIds'>,
  districtId: string | null,
): boolean {
  return (
    districtId === null ||
    districtIds.length === 0 ||
    districtIds.includes(districtId)
  );
}
