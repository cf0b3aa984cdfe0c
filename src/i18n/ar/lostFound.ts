import type { lostFound as english } from '../en/lostFound';
import type { ArabicTranslation } from '../translationTypes';

export const lostFound: ArabicTranslation<typeof english> = {
  title: 'المفقودات والمعثورات',
  detailTitle: 'تفاصيل الإعلان',
  myPosts: 'إعلاناتي',
  newPost: 'إضافة إعلان',
  editPost: 'تعديل الإعلان',
  search: 'بحث بكلمة',
  tab: {
    lost: 'مفقودات',
    found: 'معثورات',
  },
  tag: {
    lost: 'مفقود',
    found: 'معثور عليه',
  },
  choice: {
    lost: 'فقدت شيئًا',
    found: 'عثرت على شيء',
  },
  status: {
    resolved: 'تم الاسترداد',
    expired: 'انتهت مدة النشر',
  },
  postTitle: 'موضوع الإعلان',
  titlePlaceholder: 'محفظة جلدية بنية',
  descriptionHint: 'يُستحسن إخفاء تفصيل لا يعرفه إلا صاحب الغرض.',
  itemCategory: 'نوع الغرض (اختياري)',
  itemCategoryHint: 'يسهّل العثور عليه بالبحث بالعربية والإنجليزية.',
  noCategory: 'غير محدد',
  itemDate: 'تاريخ الفقد أو العثور',
  pinRequired: 'يرجى تحريك الدبوس إلى مكان الفقد أو العثور',
  photos: 'الصور (حتى 3)',
  photoWarning:
    'الصور ظاهرة للجميع، فيُرجى عدم إظهار بيانات جواز السفر أو البطاقة الشخصية أو البنكية.',
  contactNote:
    'التواصل معك بالرسائل داخل التطبيق فقط، ولا يظهر رقم هاتفك لأحد.',
  messageOwner: 'مراسلة صاحب الإعلان',
  enquiryHint: 'لا يراها إلا صاحب الإعلان، وتظهر باسمك دون رقمك.',
  resolve: 'تأكيد الاسترداد',
  resolveTitle: 'هل عاد الغرض إلى صاحبه؟',
  resolveMessage: 'يُزال الإعلان من القائمة والبحث، ويبقى في «إعلاناتي».',
  renew: 'تجديد النشر 60 يومًا',
  renewed: 'عاد إعلانك إلى القائمة',
  matchesTitle: { lost: 'ربما عثر عليه أحد', found: 'ربما يبحث عنه صاحبه' },
  deleteMessage: 'يُحذف الإعلان وصوره، وتُغلق محادثاته.',
  emptyTitle: 'لا توجد إعلانات حتى الآن',
  emptyMessage: 'فقدت شيئًا أو عثرت عليه؟ نشر إعلان يساعد على إعادته.',
  noMatchesMessage: 'يمكن تجربة كلمات أقل أو القائمة الأخرى، أو إضافة إعلان.',
  category: {
    passport: 'جواز سفر',
    documents: 'وثائق وبطاقات',
    wallet: 'محفظة',
    keys: 'مفاتيح',
    phone: 'هاتف',
    electronics: 'أجهزة إلكترونية',
    bag: 'حقيبة',
    jewellery: 'مجوهرات',
    pet: 'حيوان أليف',
    other: 'أخرى',
  },
  refusals: {
    'post-quota-exceeded':
      'الحد الأقصى 5 إعلانات في اليوم. يمكن إعادة المحاولة بعد {{retryAt}}.',
    'post-not-open': 'لم يعد هذا الإعلان نشطًا.',
    'post-not-renewable': 'لا يمكن تجديد إعلان مخفي أو تم استرداد غرضه.',
    'future-item-date': 'لا يمكن اختيار تاريخ في المستقبل',
    'own-post': 'هذا إعلانك.',
  },
};
