import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { bilingualNameShape } from '../catalogue/contracts';
import { MAX_BOUNDARY_FILE_BYTES } from '../geography/boundaryFormat';
import { documentIdSchema } from '../identifiers';
import { editPreconditionSchema } from '../revision';
import { MAX_DISTRICT_COUNT } from './district';

const districtInputSchema = z.object({
  /** The client generates the id of a new district, so a retry does not create a second one. */
  districtId: documentIdSchema,
  ...bilingualNameShape,
  /** GeoJSON text. `parseGeoJson` validates it. */
  boundaryGeoJson: z.string(),
});

export const saveDistrictContract = {
  name: 'saveDistrict',
  allowedRoles: ['admin'],
  /** Without `boundaryGeoJson`, an existing district keeps its boundary. */
  inputSchema: districtInputSchema.extend({
    boundaryGeoJson: z.string().nullish(),
    ...editPreconditionSchema.shape,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const deleteDistrictContract = {
  name: 'deleteDistrict',
  allowedRoles: ['admin'],
  inputSchema: z.object({ districtId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

/** Saves and removes districts in one commit, with one backfill. */
export const importDistrictsContract = {
  name: 'importDistricts',
  allowedRoles: ['admin'],
  inputSchema: z.object({
    districts: z
      .array(districtInputSchema)
      .min(1)
      .max(MAX_DISTRICT_COUNT)
      .refine(
        districts =>
          new Set(districts.map(({ districtId }) => districtId)).size ===
          districts.length,
      )
      .refine(
        districts =>
          districts.reduce(
            (length, { boundaryGeoJson }) => length + boundaryGeoJson.length,
            0,
          ) <= MAX_BOUNDARY_FILE_BYTES,
      ),
    removedDistrictIds: z
      .array(documentIdSchema)
      .max(MAX_DISTRICT_COUNT)
      .default([]),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
