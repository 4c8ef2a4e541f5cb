export const journey = {
  parts: {
    timeline: 'Timeline',
    milestones: 'Milestones',
    skills: 'Skills',
    streak: 'Streak',
  },
  search: {
    label: 'Search your journal',
    short: 'Search',
    clear: 'Clear the search',
    none: 'Nothing matches that',
    advice: 'Try fewer words, or just the start of a word.',
    showAll: 'Show everything',
  },
  show: 'Show',
  filters: {
    all: 'All',
    entry: 'Entries',
    reflection: 'Reflections',
    milestone: 'Milestones',
    assessment: 'Assessments',
    topic: 'Topics',
  },
  topicDone: 'Finished topic',
  empty: {
    entry: {
      title: 'Your story starts here',
      text: 'Every day you log takes its place on this timeline.',
      action: 'Quick check-in',
    },
    reflection: {
      title: 'No reflections yet',
      text: 'They become the stories you bring to a review or an interview.',
      action: 'Reflect deeper',
    },
    milestone: {
      title: 'No milestones yet',
      text: 'A new job, a promotion, a project you saw through. Ones from years ago count too.',
      action: 'Add a milestone',
    },
    assessment: {
      title: 'No scores yet',
      text: 'Fifteen questions show where you stand today.',
      action: 'Take the self-assessment',
    },
    topic: {
      title: 'No finished topics yet',
      text: 'A topic shows here once you have finished practising it.',
      action: 'Go to Practice',
    },
  },
};
