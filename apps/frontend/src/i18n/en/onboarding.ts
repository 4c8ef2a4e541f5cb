export const onboarding = {
  card: 'Card {{card}} of {{total}}',
  purpose: 'Small notes add up',
  purposeText: 'A few weeks of them show what a single day can’t.',
  privacy: 'Your journal is yours',
  privacyText: 'Write what you wouldn’t say in a meeting.',
  points: {
    log: { title: 'Log the day', text: 'A mood and one line, or a deeper look.' },
    see: { title: 'See what repeats', text: 'Patterns show after seven logged days.' },
    tell: { title: 'Tell your story', text: 'Take real examples to your next review.' },
    yours: { title: 'No other user sees it', text: 'No feed, no ads and no tracking.' },
    stored: {
      title: 'Stored to sync',
      text: 'Entries are kept on this device and on our server. They are not end-to-end encrypted.',
    },
    erase: { title: 'Yours to erase', text: 'Deleting your account removes all of it.' },
  },
  reminder: {
    title: 'A nudge after work?',
    text: 'One quiet reminder a day. You can change it or turn it off in Settings.',
    time: 'Reminder time',
    change: 'Change the time',
    accept: 'Remind me',
    skip: 'Not now',
  },
};
