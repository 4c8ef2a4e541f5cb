export const entry = {
  title: 'Entry',
  kinds: {
    checkin: 'Check-in',
    reflection: 'Reflection',
  },
  feeling: {
    '1': 'Feeling very low',
    '2': 'Feeling low',
    '3': 'Feeling okay',
    '4': 'Feeling good',
    '5': 'Feeling very good',
  },
  note: 'Your note',
  mattered: 'What mattered',
  reflect: 'Reflect on this',
  gone: 'This entry has been deleted',
  delete: {
    title: 'Delete this entry?',
    message: 'It will be removed from all your devices. This can’t be undone.',
  },
  tags: {
    title: 'Tags',
    add: 'Add a tag',
    remove: 'Remove {{tag}}',
    written: 'You wrote {{words}}',
    picked: {
      checkin: 'From your answer',
      reflection: 'From the event you picked',
    },
    added: 'You added this',
    read: 'From what you wrote',
  },
};
