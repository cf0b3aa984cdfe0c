import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { bilingualNameSchema } from '../language';

/** `formerDepartmentNames/{id}`, written when a department is renamed or deleted. */
export const formerDepartmentNameSchema = bilingualNameSchema.extend({
  departmentId: z.string(),
  validUntil: dateTimeSchema,
});

export type FormerDepartmentName = z.infer<typeof formerDepartmentNameSchema>;

/** `formerNames` are oldest first. Returns undefined if the name has not changed since `time`. */
export function findFormerName(
  formerNames: FormerDepartmentName[],
  departmentId: string | null,
  time: Date,
): FormerDepartmentName | undefined {
  return formerNames.find(
    name => name.departmentId === departmentId && time <= name.validUntil,
  );
}
