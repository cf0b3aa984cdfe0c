import type { Department } from '../../domain/catalogue/catalogue';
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
  retentionMonths: null,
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
