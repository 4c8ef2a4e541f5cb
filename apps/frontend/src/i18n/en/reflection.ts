export const reflection = {
  title: 'Reflection',
  step: 'Step {{step}} of {{total}}',
  example: 'For example: {{text}}',
  event: {
    question: 'What happened?',
    hint: 'Pick one event that stayed with you, good or hard.',
    label: 'Give it a short title',
  },
  moment: {
    question: 'What was said and done?',
    label: 'The moment',
    placeholder: 'One moment, as a camera would have seen it',
    mood: 'How did it leave you? (optional)',
  },
  values: {
    question: 'What really mattered there?',
    label: 'Why these? (optional)',
  },
  takeaway: {
    question: 'What will you carry into next time?',
    label: 'Your takeaway',
    placeholder: 'Next time…, I will…',
  },
  resume: {
    title: 'Resume your draft?',
    titled: 'You left “{{title}}” at step {{step}}.',
    untitled: 'You left a reflection at step {{step}}.',
    resume: 'Resume',
    discard: 'Discard and start over',
  },
};
