export const inbox = {
  title: 'Notifications',
  titleWithUnread: 'Notifications, {{badge}} unread',
  unread: 'Unread',
  unreadMessages: 'Unread messages',
  titleWithUnreadMessages: '{{title}}, unread messages',
  markAllRead: 'Mark all as read',
  unknownTarget: 'Update the app to open this notification.',
  emptyTitle: 'No notifications',
  emptyMessage: 'Updates, replies and reminders appear here.',
};
