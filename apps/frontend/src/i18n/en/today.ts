export const today = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  streak_one: 'Streak: {{count}} day',
  streak_other: 'Streak: {{count}} days',
  question: 'How was work today?',
  reflect: 'Reflect deeper',
  entries: 'Today’s entries',
  empty: {
    title: 'No entries yet today',
    text: 'Tap a face above. A mood alone is enough.',
  },
};
