import * as z from 'zod';

export const CATALOGUE_REVISION_PATH = 'settings/catalogue';

/** `revision` changes in the same commit as any department, former name or category. */
export const catalogueRevisionSchema = z.object({ revision: z.string() });

export type CatalogueRevision = z.infer<typeof catalogueRevisionSchema>;
