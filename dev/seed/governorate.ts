import {
  categorySchema,
  type Category,
  type Department,
} from '../../domain/catalogue/catalogue';
import type { ServiceArea } from '../../domain/geography/serviceArea';
import type { PublicSettings } from '../../domain/settings/settings';

/** A coarse outline around Muscat, not an official boundary. */
const SERVICE_AREA: ServiceArea = {
  type: 'Polygon',
  coordinates: [
    [
      [58.05, 23.72],
      [58.2, 23.7],
      [58.32, 23.62],
      [58.47, 23.64],
      [58.58, 23.64],
      [58.7, 23.53],
      [58.62, 23.4],
      [58.35, 23.42],
      [58.08, 23.52],
      [58.05, 23.72],
    ],
  ],
};

export const DEMO_SETTINGS: PublicSettings = {
  nameAr: 'محافظة مسقط',
  nameEn: 'Muscat Governorate',
  center: { lat: 23.58413, lng: 58.40778 },
  serviceArea: JSON.stringify(SERVICE_AREA),
  districtTermAr: 'الولاية',
  districtTermEn: 'Wilayat',
  timeZone: 'Asia/Muscat',
  workingDays: [0, 1, 2, 3, 4],
  defaultPhoneRegion: 'OM',
  contactPhone: '+96824000000',
  contactEmail: 'help@governorate.example',
  emergencyPhone: '9999',
  minimumAppVersion: null,
  androidStoreUrl: 'https://governorate.example/jiwar/android',
  iosStoreUrl: 'https://governorate.example/jiwar/ios',
};

export const DEMO_DEPARTMENTS: Department[] = [
  {
    id: 'roads',
    nameAr: 'دائرة الطرق',
    nameEn: 'Roads',
    icon: 'roads',
    active: true,
  },
  {
    id: 'water',
    nameAr: 'المياه والصرف الصحي',
    nameEn: 'Water and Wastewater',
    icon: 'water',
    active: true,
  },
  {
    id: 'lighting',
    nameAr: 'إنارة الشوارع',
    nameEn: 'Street Lighting',
    icon: 'lighting',
    active: true,
  },
  {
    id: 'waste',
    nameAr: 'النظافة العامة',
    nameEn: 'Waste and Cleaning',
    icon: 'waste',
    active: true,
  },
  {
    id: 'parks',
    nameAr: 'الحدائق والشواطئ',
    nameEn: 'Parks and Beaches',
    icon: 'parks',
    active: true,
  },
  {
    id: 'health',
    nameAr: 'الشؤون الصحية',
    nameEn: 'Public Health',
    icon: 'health',
    active: true,
  },
];

/** The part of `id` before the hyphen is the department id. */
function buildCategory(
  id: string,
  nameAr: string,
  nameEn: string,
  targetWorkingDays: number,
): Category {
  return categorySchema.parse({
    id,
    departmentId: id.split('-')[0],
    nameAr,
    nameEn,
    targetWorkingDays,
  });
}

export const DEMO_CATEGORIES: Category[] = [
  buildCategory('roads-pothole', 'حفرة في الطريق', 'Pothole', 5),
  buildCategory('roads-pavement', 'رصيف متضرر', 'Damaged pavement', 10),
  buildCategory('roads-sign', 'لوحات وعلامات مرورية', 'Signs and markings', 7),
  buildCategory('water-leak', 'تسرب مياه', 'Water leak', 2),
  buildCategory('water-sewage', 'طفح الصرف الصحي', 'Sewage overflow', 1),
  buildCategory('lighting-outage', 'إنارة معطلة', 'Light not working', 3),
  buildCategory('lighting-pole', 'عمود متضرر', 'Damaged pole', 5),
  buildCategory('waste-bin', 'حاوية ممتلئة', 'Overflowing bin', 2),
  buildCategory('waste-dumping', 'رمي مخلفات', 'Illegal dumping', 5),
  buildCategory('parks-playground', 'ألعاب الأطفال', 'Play equipment', 7),
  buildCategory('parks-trees', 'الأشجار والري', 'Trees and irrigation', 10),
  buildCategory('health-pests', 'حشرات وقوارض', 'Insects and rodents', 3),
  buildCategory('health-food', 'سلامة الغذاء', 'Food safety', 2),
];
