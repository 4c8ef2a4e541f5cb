export const milestone = {
  title: 'Milestone',
  new: 'New milestone',
  delete: 'Delete this milestone?',
  name: 'Title',
  nameMissing: 'Give the milestone a title.',
  example: 'For example: Became team lead',
  category: 'Category',
  categories: {
    promotion: 'Promotion',
    'new-job': 'New job',
    project: 'Project',
    certificate: 'Certificate',
    other: 'Other',
  },
  note: 'Note (optional)',
  notePlaceholder: 'What you did, and what came of it',
};
