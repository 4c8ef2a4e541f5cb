export const ai = {
  consent: {
    title: 'Before you use AI',
    message: 'Here is what Desktide sends to its AI provider when you ask. You can turn AI off in Settings.',
    entries: {
      title: 'Assistant and analysis',
      detail: 'Your saved entries of the last {{days}} days and the recent chat. Never a draft.',
    },
    steps: { title: 'Step suggestions', detail: 'Only the name of the topic.' },
    documents: {
      title: 'JD and CV reader',
      detail: 'Your skills and the masked text you confirm. Never the file.',
    },
    agree: 'Agree and continue',
    decline: 'Not now',
    setting: 'Allow AI features',
    settingDetail: 'Entries are sent only when you ask',
  },
  reading: 'Reading your entries',
  sources: {
    title: 'Entries it used',
    link_one: 'Based on {{count}} entry',
    link_other: 'Based on {{count}} entries',
    deleted_one: '{{count}} entry has since been deleted',
    deleted_other: '{{count}} entries have since been deleted',
  },
  steps: { suggest: 'Suggest steps with AI', added: 'Steps added. Edit them to fit.' },
  disclaimer: 'AI can be wrong. Check it against your own entries.',
};
