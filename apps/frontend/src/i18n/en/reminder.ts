export const reminder = {
  section: 'Reminder',
  title: 'Daily reminder',
  body: 'A mood alone is enough.',
  time: 'Time',
  skips: 'Skipped on days you have already logged',
  onThePhone: 'Reminders arrive on your phone, not in this browser',
  blocked: 'Notifications are off for Desktide on this phone, so no reminder can arrive.',
  allow: {
    denied: 'Enable in Settings',
    undetermined: 'Allow notifications',
  },
};
