export const boundaries = {
  boundary: 'Boundary',
  chooseFile: 'Choose a file',
  paste: 'Paste text',
  text: 'Boundary (GeoJSON)',
  fileHint: 'A GeoJSON file of up to 10 MB, as your GIS tool exports it.',
  reading: 'Reading the boundary. A large file can take a minute.',
  areas: 'Areas to use',
  selectedOf: '{{selectedCount}} of {{areaCount}} selected',
  selectAll: 'Select all',
  unnamedArea: 'Area {{number}}',
  unchanged: 'Every point is kept. Largest deviation: 0\u00A0m.',
  simplified:
    'Simplified from {{originalPointCount}} to {{pointCount}} points. Largest deviation: {{deviationMetres}}\u00A0m.',
  defect: {
    malformed:
      'This is not valid GeoJSON. Check that the file or text is complete.',
    encoding:
      'This file is not UTF-8 text; it may be UTF-16. Export it as GeoJSON with the UTF-8 encoding.',
    kml: 'This is KML or KMZ. Export it as GeoJSON (EPSG:4326) instead.',
    shapefile: 'This is a shapefile. Export it as GeoJSON (EPSG:4326) instead.',
    archive:
      'This is a ZIP or other archive. Extract the GeoJSON file first. If it holds a shapefile, export that as GeoJSON (EPSG:4326).',
    geopackage:
      'This is a GeoPackage. Export it as GeoJSON (EPSG:4326) instead.',
    topojson: 'This is TopoJSON. Export it as GeoJSON (EPSG:4326) instead.',
    'geojson-sequence':
      'This is newline-delimited GeoJSON. Export it as ordinary GeoJSON instead.',
    'esri-json': 'This is Esri JSON. Export it as GeoJSON (EPSG:4326) instead.',
    'no-polygon':
      'This GeoJSON has no area. Export the boundary as a Polygon or MultiPolygon.',
    projected:
      'These coordinates are projected, as in UTM. Export them as GeoJSON in longitude and latitude (EPSG:4326).',
    'other-crs':
      'This file names a coordinate system other than WGS 84. Export it as GeoJSON in EPSG:4326.',
    'too-large':
      'The file is larger than 10 MB. Export only the areas that you need.',
    'too-many-parts':
      'The boundary has too many separate parts. Merge adjoining ones or remove the smallest, and export it again.',
    'too-many-features':
      'The file has more than 5,000 areas. Export only those that you need.',
    'center-outside':
      'The centre is outside the boundary. Move it inside, and check that longitude and latitude are not swapped.',
  },
};
