export const announcements = {
  title: 'Announcements',
  detailTitle: 'Announcement',
  type: {
    news: 'News',
    service: 'Service notice',
  },
  compose: 'New announcement',
  edit: 'Edit announcement',
  preview: 'Preview',
  arabicText: 'Arabic',
  englishText: 'English (optional)',
  titleAr: 'Title in Arabic',
  bodyAr: 'Text in Arabic',
  titleEn: 'Title in English',
  bodyEn: 'Text in English',
  image: 'Image (optional)',
  deleteMessage: 'The announcement is removed for everyone.',
  openImage: 'Enlarge image',
  emptyTitle: 'No announcements',
  emptyMessage: 'News and service notices appear here when they are published.',
  refusals: {
    'district-deleted': 'One of these areas was removed. Choose again',
    'notice-period-reversed': 'The end must be after the start',
    'notice-period-ended': 'The end has already passed. Choose a later one',
    'too-many-notice-districts':
      'Choose up to 30, or none for the whole governorate',
    'too-many-followed-districts': 'You can follow up to 25 areas',
    'english-text-incomplete':
      'Enter both the English title and text, or neither',
  },
};
