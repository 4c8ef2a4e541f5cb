export const stuck = {
  title: 'Where am I stuck?',
  header: 'AI analysis',
  intro: {
    title: 'A second look at your days',
    text: 'AI goes through your last {{days}} days for what keeps coming back, and what might help.',
  },
  start: 'Analyse my entries',
  again: 'Analyse again',
  struggle: 'Where it gets hard',
  situations: 'Situations that recur',
  emotions: 'Feelings that recur',
  actions: 'What you could try',
  noEntries: {
    title: 'Nothing to read yet',
    text: 'You have no entries from the last {{days}} days. Log a day or two, then come back.',
  },
};
