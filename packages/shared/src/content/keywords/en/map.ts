import type { KeywordMap } from '../keywordMap';

export const ENGLISH: KeywordMap = {
  spellings: 'work wrk',
  classes: { english: 'i, and', boss: 'boss, manager', peer: 'colleague', client: 'client' },
  grammar: { cancels: '(no|not) ~3', resumes: 'but', neutral: 'sort of' },
  tags: {
    'deadline-pressure': { says: 'deadline' },
    overload: { says: 'swamped, too much work' },
    'after-hours': { says: 'overtime, (stay|work) late' },
    'meeting-overload': { says: 'too many meetings' },
    interruptions: { says: 'interrupt' },
    'unclear-direction': { says: 'unclear' },
    blocked: { says: 'blocked (on|by)' },
    'manager-friction': { says: 'micromanage' },
    'colleague-friction': { says: 'argue with ~1 @peer' },
    'client-friction': { says: 'angry @client' },
    criticism: { says: 'told off' },
    overlooked: { says: 'passed over' },
    mistake: { says: 'my mistake' },
    'self-doubt': { says: 'not good enough' },
    'job-insecurity': { says: 'layoff' },
    exhaustion: { says: 'exhausted' },
    recognition: { says: 'praised me' },
    progress: { says: 'shipped' },
    support: { says: 'helped me' },
    learning: { says: 'learned how' },
  },
};
