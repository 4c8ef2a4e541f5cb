export const takeaway = {
  from: 'Your takeaway from {{day}}',
  again: '“{{tag}}” came up again. Your takeaway from {{day}}:',
  answers: {
    tried: 'Tried it',
    'not-yet': 'Not yet',
    'let-go': 'Let it go',
  },
  thanks: {
    'not-yet': 'It will come back another day',
    'let-go': 'It stays in your journal',
  },
  howItWent: 'How did it go?',
  noteLabel: 'One line (optional)',
  markTried: 'Mark as tried',
  wasTried: 'You tried it',
  wasLetGo: 'You let it go',
  reopen: 'Bring it back',
};
