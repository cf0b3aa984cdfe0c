import type { media as english } from '../en/media';
import type { ArabicTranslation } from '../translationTypes';

export const media: ArabicTranslation<typeof english> = {
  attachments: 'المرفقات',
  camera: 'الكاميرا',
  gallery: 'المعرض',
  video: 'فيديو',
  voice: 'صوت',
  recordVideo: 'تصوير فيديو',
  chooseVideo: 'اختيار فيديو',
  preparingVideo: 'جارٍ تجهيز الفيديو {{percent}}%',
  cancelVideo: 'إلغاء',
  keepAppOpen: 'يرجى إبقاء التطبيق مفتوحًا حتى الانتهاء.',
  videoFailed:
    'تعذّر تجهيز الفيديو. يرجى التأكد من وجود مساحة في الهاتف، ثم إعادة المحاولة أو اختيار فيديو آخر.',
  captureInterrupted: {
    photo:
      'أغلق الهاتف التطبيق أثناء التصوير. المسودة محفوظة، ويلزم التقاط الصورة من جديد.',
    video:
      'أغلق الهاتف التطبيق أثناء التصوير. المسودة محفوظة، ويلزم تصوير الفيديو من جديد.',
  },
  attachedVideo: 'الفيديو المرفق',
  playVideo: 'تشغيل الفيديو',
  videoPlayer: 'مشغّل الفيديو',
  voiceRecording: 'تسجيل صوتي',
  recording: 'جارٍ التسجيل {{progress}}',
  stopRecording: 'إيقاف التسجيل',
  playRecording: 'تشغيل التسجيل',
  pauseRecording: 'إيقاف مؤقت',
  seekBar: 'موضع التشغيل',
  unsavedPhotos_zero: 'لا يشمل ذلك أي صورة.',
  unsavedPhotos_one: 'ويشمل ذلك صورة واحدة.',
  unsavedPhotos_two: 'ويشمل ذلك صورتين.',
  unsavedPhotos_few: 'ويشمل ذلك {{count}} صور.',
  unsavedPhotos_many: 'ويشمل ذلك {{count}} صورة.',
  unsavedPhotos_other: 'ويشمل ذلك {{count}} صورة.',
  replyWithPhotos: 'الرد بصور',
  replyPhotos: 'الصور',
  replyPhotosHint: 'حتى 3 صور. لا تظهر صور الردود للعامة أبدًا.',
  photoNumber: 'الصورة {{photoNumber}}',
  photoOf: 'الصورة {{photoNumber}} من {{photoCount}}',
  remove: 'إزالة: {{name}}',
  waitingToUpload: 'بانتظار الرفع',
  uploading: 'جارٍ الرفع {{percent}}%',
  uploaded: 'تم الرفع',
  retryUpload: 'إعادة الرفع',
  stopUpload: 'إيقاف الرفع',
  loadFailed: 'تعذّر تشغيل الملف. يرجى التحقق من الاتصال وإعادة المحاولة.',
  cameraDeniedTitle: 'إذن الكاميرا غير مفعّل',
  cameraDeniedMessage:
    'للتصوير يلزم السماح باستخدام الكاميرا من إعدادات الهاتف. ويبقى الاختيار من المعرض متاحًا.',
  microphoneDeniedTitle: 'إذن الميكروفون غير مفعّل',
  microphoneDeniedMessage:
    'للتسجيل الصوتي يلزم السماح باستخدام الميكروفون من إعدادات الهاتف.',
  openSettings: 'فتح الإعدادات',
};
