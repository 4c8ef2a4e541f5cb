export const streak = {
  current: 'Current streak',
  best: 'Best streak',
  lately: '{{logged}} of the last {{span}} days',
  hint: 'Tap a day to read it, or to log one.',
  notLogged: 'No entries',
  addCheckIn: 'Add a check-in',
};
