import type { ServiceAreaDefect } from '../refusal';

export const MAX_BOUNDARY_FILE_BYTES = 10 * 1024 * 1024;
const SIGNATURE_LENGTH = 2000;

/** Formats that GIS tools export instead of GeoJSON. The first match applies, because a KMZ file is also a ZIP archive. */
const OTHER_FORMATS: {
  defect: ServiceAreaDefect;
  extension: RegExp;
  signatures: string[];
}[] = [
  { defect: 'kml', extension: /\.km[lz]$/i, signatures: ['<kml', 'doc.kml'] },
  {
    defect: 'shapefile',
    extension: /\.(shp|shx|dbf|prj|cpg|shp\.zip)$/i,
    // The file code 9994 as a big-endian integer.
    signatures: ['\0\0\x27\x0A'],
  },
  {
    defect: 'archive',
    extension: /\.(zip|gz|rar|7z)$/i,
    signatures: ['PK\x03\x04'],
  },
  {
    defect: 'geopackage',
    extension: /\.gpkg$/i,
    signatures: ['SQLite format 3'],
  },
  {
    defect: 'geojson-sequence',
    extension: /\.(geojson[ls]|geojsonl\.json|ndjson)$/i,
    signatures: ['\x1E{'],
  },
];

/** Names the cause of text that is not JSON. */
export function identifyFormatDefect(
  text: string,
  fileName: string,
): ServiceAreaDefect {
  const prefix = text.slice(0, SIGNATURE_LENGTH);
  const format = OTHER_FORMATS.find(
    ({ extension, signatures }) =>
      extension.test(fileName) ||
      signatures.some(signature => prefix.includes(signature)),
  );
  if (format) {
    return format.defect;
  }
  return prefix.includes('\0') ? 'encoding' : 'malformed';
}
