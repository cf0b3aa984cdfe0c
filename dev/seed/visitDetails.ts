import type { VisitDetails } from '../../domain/appointments/visitDetails';

const KHUWAIR_OFFICE = {
  officeName: { ar: 'مركز خدمات الخوير', en: 'Al Khuwair Service Centre' },
  address: {
    ar: 'شارع الوزارات، مبنى 12، الطابق الأرضي',
    en: 'Ground floor, Building 12, Ministries Street',
  },
  pin: { lat: 23.5975, lng: 58.4187 },
  phone: '24000101',
  version: 1,
};

const RUWI_OFFICE = {
  officeName: { ar: 'مكتب خدمات روي', en: 'Ruwi Customer Office' },
  address: {
    ar: 'شارع روي، مقابل برج الساعة',
    en: 'Ruwi Street, opposite the clock tower',
  },
  pin: { lat: 23.5982, lng: 58.5453 },
  phone: '24000102',
  version: 1,
};

export const VISIT_DETAILS_BY_SERVICE_ID: Record<string, VisitDetails> = {
  'roads-permit': {
    ...KHUWAIR_OFFICE,
    requiredDocuments: {
      ar: 'البطاقة الشخصية\nمخطط الموقع\nالسجل التجاري للمقاول',
      en: "ID card\nSite plan\nThe contractor's commercial registration",
    },
    fee: {
      ar: '25 ريالًا، تُدفع بالبطاقة في المكتب',
      en: 'OMR 25, paid by card at the office',
    },
  },
  'roads-parking': {
    ...KHUWAIR_OFFICE,
    requiredDocuments: {
      ar: 'البطاقة الشخصية\nملكية المركبة\nعقد الإيجار',
      en: 'ID card\nVehicle registration\nTenancy agreement',
    },
    fee: { ar: '15 ريالًا في السنة', en: 'OMR 15 a year' },
  },
  'water-connection': {
    ...RUWI_OFFICE,
    requiredDocuments: {
      ar: 'البطاقة الشخصية\nسند الملكية\nإباحة البناء',
      en: 'ID card\nTitle deed\nBuilding permit',
    },
    fee: { ar: '10 ريالات', en: 'OMR 10' },
  },
  'water-billing': {
    ...RUWI_OFFICE,
    requiredDocuments: {
      ar: 'آخر فاتورة\nصورة العدّاد',
      en: 'The latest bill\nA photo of the meter',
    },
    fee: { ar: 'مجانًا', en: 'Free' },
  },
  'parks-event': {
    ...KHUWAIR_OFFICE,
    requiredDocuments: {
      ar: 'البطاقة الشخصية\nبرنامج الفعالية',
      en: "ID card\nThe event's programme",
    },
    fee: { ar: '20 ريالًا لليوم', en: 'OMR 20 a day' },
  },
  'health-card': {
    ...RUWI_OFFICE,
    requiredDocuments: {
      ar: 'البطاقة الشخصية أو بطاقة الإقامة\nنتيجة الفحص الطبي',
      en: 'ID or resident card\nMedical test result',
    },
    fee: { ar: '5 ريالات', en: 'OMR 5' },
  },
};
