export const skill = {
  title: 'Skill',
  new: 'New skill',
  delete: 'Delete this skill?',
  name: 'Name',
  nameMissing: 'Give the skill a name.',
  example: 'For example: Planning',
  repeated: '“{{name}}” is already in your skills. Open it from the list to change its level.',
  level: 'Level',
  standing: '{{name}} · {{level}} of {{top}}',
  levels: {
    '1': { name: 'Starting out', meaning: 'I am learning the basics' },
    '2': { name: 'Getting there', meaning: 'I can do it with some help' },
    '3': { name: 'Capable', meaning: 'I do it on my own' },
    '4': { name: 'Strong', meaning: 'I handle the hard cases' },
    '5': { name: 'Expert', meaning: 'Others learn it from me' },
  },
  empty: {
    title: 'No skills yet',
    text: 'List what you can do, and raise each level as you grow.',
    action: 'Add a skill',
  },
};
