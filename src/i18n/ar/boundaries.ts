import type { boundaries as english } from '../en/boundaries';
import type { ArabicTranslation } from '../translationTypes';

export const boundaries: ArabicTranslation<typeof english> = {
  boundary: 'الحدود',
  chooseFile: 'اختيار ملف',
  paste: 'لصق نص',
  text: 'الحدود (GeoJSON)',
  fileHint: 'ملف GeoJSON لا يتجاوز 10 ميجابايت، كما يصدّره برنامج الخرائط.',
  reading: 'تجري قراءة الحدود. قد يستغرق الملف الكبير دقيقة.',
  areas: 'المناطق المطلوبة',
  selectedOf: 'المحدَّد {{selectedCount}} من {{areaCount}}',
  selectAll: 'تحديد الكل',
  unnamedArea: 'المنطقة {{number}}',
  unchanged: 'تُحفظ الحدود بكل نقاطها. أكبر انحراف: 0\u00A0م.',
  simplified:
    'خُفِّض عدد النقاط من {{originalPointCount}} إلى {{pointCount}}. أكبر انحراف: {{deviationMetres}}\u00A0م.',
  defect: {
    malformed:
      'المحتوى ليس بصيغة GeoJSON صحيحة. يرجى التأكد من اكتمال الملف أو النص.',
    encoding:
      'ترميز الملف ليس UTF-8، وقد يكون UTF-16. يلزم تصديره بصيغة GeoJSON وترميز UTF-8.',
    kml: 'هذا ملف KML أو KMZ. يلزم تصديره بصيغة GeoJSON ونظام EPSG:4326.',
    shapefile: 'هذا ملف Shapefile. يلزم تصديره بصيغة GeoJSON ونظام EPSG:4326.',
    archive:
      'هذا ملف مضغوط، مثل ZIP. يلزم استخراج ملف GeoJSON منه أولًا، وإن كان يحوي Shapefile فيلزم تصديره بصيغة GeoJSON ونظام EPSG:4326.',
    geopackage:
      'هذا ملف GeoPackage. يلزم تصديره بصيغة GeoJSON ونظام EPSG:4326.',
    topojson: 'هذا ملف TopoJSON. يلزم تصديره بصيغة GeoJSON ونظام EPSG:4326.',
    'geojson-sequence':
      'هذا ملف GeoJSON مقسّم إلى أسطر. يلزم تصديره بصيغة GeoJSON العادية.',
    'esri-json':
      'هذا ملف Esri JSON. يلزم تصديره بصيغة GeoJSON ونظام EPSG:4326.',
    'no-polygon':
      'لا يتضمن المحتوى مساحة. يلزم تصدير الحدود بنوع Polygon أو MultiPolygon.',
    projected:
      'الإحداثيات مُسقطة، كما في UTM. يلزم تصديرها بصيغة GeoJSON بخطوط الطول والعرض (EPSG:4326).',
    'other-crs':
      'نظام الإحداثيات في الملف ليس WGS 84. يلزم تصديره بصيغة GeoJSON ونظام EPSG:4326.',
    'too-large':
      'حجم الملف أكبر من 10 ميجابايت. يرجى تصدير المناطق المطلوبة فقط.',
    'too-many-parts':
      'أجزاء الحدود المنفصلة أكثر من المسموح. يلزم دمج المتجاور منها أو حذف أصغرها ثم إعادة التصدير.',
    'too-many-features':
      'في الملف أكثر من 5000 منطقة. يرجى تصدير المناطق المطلوبة فقط.',
    'center-outside':
      'المركز خارج الحدود. يرجى نقله إلى داخلها والتأكد من عدم تبديل خطي الطول والعرض.',
  },
};
