import type { editConflict as english } from '../en/editConflict';
import type { ArabicTranslation } from '../translationTypes';

export const editConflict: ArabicTranslation<typeof english> = {
  changed: {
    message:
      'عدّل شخص آخر هذا المحتوى أثناء تعديلك له. يلزم تحميل تعديلاته قبل الحفظ، وسيبقى ما أدخلته.',
    action: 'تحميل التعديلات',
  },
  deleted: {
    message: 'أُزيل هذا المحتوى أثناء تعديلك له. يمكنك إضافة ما أدخلته من جديد.',
    action: 'المتابعة لإضافته من جديد',
  },
  deletedPhotos_zero: 'لم تُحذف معه أي صورة.',
  deletedPhotos_one: 'حُذفت معه صورة واحدة، ويلزم إرفاقها مرة أخرى.',
  deletedPhotos_two: 'حُذفت معه صورتان، ويلزم إرفاقهما مرة أخرى.',
  deletedPhotos_few: 'حُذفت معه {{count}} صور، ويلزم إرفاقها مرة أخرى.',
  deletedPhotos_many: 'حُذفت معه {{count}} صورة، ويلزم إرفاقها مرة أخرى.',
  deletedPhotos_other: 'حُذفت معه {{count}} صورة، ويلزم إرفاقها مرة أخرى.',
  fieldChangedTo: 'غيّر شخص آخر هذا الحقل إلى «{{value}}». الحفظ يستبدل تعديله.',
  fieldCleared: 'أفرغ شخص آخر هذا الحقل. الحفظ يستبدل تعديله.',
  fieldChanged:
    'عدّل شخص آخر هذا الحقل أيضًا. عند الحفظ يحل ما أدخلته محل تعديله.',
  otherHours: 'الساعات التي حفظها الشخص الآخر',
  otherBoundary: 'الحدود التي حفظها الشخص الآخر',
  refusals: {
    'edit-conflict':
      'عدّل شخص آخر هذا المحتوى أو أزاله للتو، فلم تُحفظ تعديلاتك.',
  },
};
