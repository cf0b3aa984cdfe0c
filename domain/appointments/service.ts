import * as z from 'zod';
import type { Department } from '../catalogue/catalogue';
import { bilingualNameShape } from '../catalogue/contracts';
import { documentIdSchema } from '../identifiers';
import { revisionSchema } from '../revision';
import { visitDetailsSchema } from './visitDetails';

const SLOT_MINUTES_RANGE = { min: 5, max: 240 };
const SLOT_CAPACITY_RANGE = { min: 1, max: 100 };

/** Shorter than other document ids, because a slot id contains it. */
export const serviceIdSchema = documentIdSchema.max(100);

/** `services/{id}`. */
export const serviceSchema = z.object({
  id: z.string(),
  departmentId: z.string(),
  nameAr: z.string(),
  nameEn: z.string(),
  slotMinutes: z.number(),
  capacityPerSlot: z.number(),
  active: z.boolean(),
  /** Absent until an admin has saved them. */
  visitDetails: visitDetailsSchema.optional(),
  /** True until `copyVisitDetails` has updated the future bookings. */
  hasUncopiedVisitDetails: z.boolean().optional(),
  /** Summarises the slot templates, which only admins can read. Absent before its migration. */
  openingHours: z
    .object({
      /** The last local date on which a template is valid. Null without templates. */
      lastDate: z.string().nullable(),
      ...revisionSchema.shape,
    })
    .optional(),
  ...revisionSchema.shape,
});

export type Service = z.infer<typeof serviceSchema>;

export const serviceFormSchema = z.object({
  /** Immutable after the first save. */
  departmentId: documentIdSchema,
  ...bilingualNameShape,
  slotMinutes: z.int().min(SLOT_MINUTES_RANGE.min).max(SLOT_MINUTES_RANGE.max),
  capacityPerSlot: z
    .int()
    .min(SLOT_CAPACITY_RANGE.min)
    .max(SLOT_CAPACITY_RANGE.max),
  active: z.boolean(),
});

/** False if the service has no opening hours from `today` on. An unmigrated service counts as having them. */
export function hasOpeningHours(
  { openingHours }: Service,
  today: string,
): boolean {
  return (
    !openingHours ||
    (openingHours.lastDate !== null && today <= openingHours.lastDate)
  );
}

export function listActiveServices(
  services: Service[],
  departmentId: string,
): Service[] {
  return services.filter(
    service => service.active && service.departmentId === departmentId,
  );
}

/** Returns the departments that can receive a booking. */
export function listBookableDepartments(
  departments: Department[],
  services: Service[],
): Department[] {
  return departments.filter(
    department =>
      department.active &&
      listActiveServices(services, department.id).length > 0,
  );
}
