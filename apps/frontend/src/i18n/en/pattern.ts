export const pattern = {
  title: 'Pattern',
  count: {
    alone: '{{entries}} in 30 days',
    up: '{{entries}} in 30 days, up from {{before}}',
    down: '{{entries}} in 30 days, down from {{before}}',
    same: '{{entries}} in 30 days, the same as before',
  },
  strip: 'It came up on {{dates}}',
  stripEmpty: 'It has not come up in the last 30 days',
  moodWith: 'on these {{days}} days',
  moodWithout: 'on {{days}} other days',
  comesWith: 'Comes with',
  share: 'in {{part}} of {{whole}}',
  weekday: '{{part}} of {{whole}} fell on a {{weekday}}',
  values: 'Most often at stake',
  value: '{{value}} · {{times}}',
  basis: 'From the {{days}} you logged. This shows what goes together, not what causes what.',
  basisBoth:
    'From the {{days}} you logged, and {{before}} in the 30 days before. This shows what goes together, not what causes what.',
  takeaways: 'What you told yourself',
  entries: 'Entries',
};
