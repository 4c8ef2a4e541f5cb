export const insights = {
  mood: {
    title: 'Mood',
    span: 'Period',
    average_one: 'Average {{mood}} · {{count}} day',
    average_other: 'Average {{mood}} · {{count}} days',
    summary: 'Mood out of 5, from {{first}} to {{last}}. {{days}}.',
    empty: 'Your moods will draw a line here',
    showAll: 'Show every day',
    showFewer: 'Show fewer',
  },
  patterns: 'Patterns',
  weighs: 'Keeps weighing on you',
  lifts: 'Keeps lifting you',
  eased: 'Weighs on you less',
  row: {
    none: 'None in 30 days',
    rising: 'more often lately',
    eased: 'down from {{before}}',
    mood: 'mood {{mood}} on those days',
    last: 'last on {{date}}',
  },
  waiting: {
    title_one: 'Log {{count}} more day to see patterns',
    title_other: 'Log {{count}} more days to see patterns',
    progress: '{{done}} of {{total}} days logged. They don’t have to be in a row.',
  },
  none: {
    title: 'Nothing has come up three times in 30 days',
    text: 'Not every month has a theme. A short note with each check-in makes one easier to spot.',
  },
  noticed: 'What has come up so far',
};
