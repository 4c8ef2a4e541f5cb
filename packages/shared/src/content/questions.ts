import type { Tag } from './tags';

/** Each answer to a check-in question, and the tag it gives. Its label also titles the entry. */
export const CHOICE_TAGS = {
  'tight-deadline': 'deadline-pressure',
  'racing-clock': 'deadline-pressure',
  'too-much': 'overload',
  'covering-others': 'overload',
  'stayed-late': 'after-hours',
  'work-came-home': 'after-hours',
  'many-meetings': 'meeting-overload',
  interrupted: 'interruptions',
  'unclear-ask': 'unclear-direction',
  'plans-changed': 'unclear-direction',
  waiting: 'blocked',
  'manager-tension': 'manager-friction',
  'colleague-clash': 'colleague-friction',
  'hard-client': 'client-friction',
  criticised: 'criticism',
  unnoticed: 'overlooked',
  'made-mistake': 'mistake',
  'doubted-myself': 'self-doubt',
  'job-worry': 'job-insecurity',
  drained: 'exhaustion',
  thanked: 'recognition',
  'got-done': 'progress',
  'solved-problem': 'progress',
  'someone-helped': 'support',
  'felt-heard': 'support',
  learned: 'learning',
  'steady-pace': null,
  'left-on-time': null,
  'nothing-special': null,
} as const satisfies Record<string, Tag | null>;

export type Choice = keyof typeof CHOICE_TAGS;

/** The check-in questions in rotation. Common tags recur, or none would ever reach three entries. */
export const QUESTION_CHOICES = {
  shaped: ['tight-deadline', 'many-meetings', 'got-done', 'someone-helped', 'nothing-special'],
  people: ['someone-helped', 'thanked', 'manager-tension', 'colleague-clash', 'hard-client'],
  pace: ['steady-pace', 'got-done', 'racing-clock', 'too-much', 'stayed-late'],
  lingers: ['thanked', 'learned', 'made-mistake', 'criticised', 'job-worry'],
  time: ['solved-problem', 'many-meetings', 'interrupted', 'waiting', 'plans-changed'],
  ended: ['left-on-time', 'got-done', 'stayed-late', 'too-much', 'drained'],
  effort: ['thanked', 'felt-heard', 'unnoticed', 'criticised', 'doubted-myself'],
  energy: ['solved-problem', 'tight-deadline', 'hard-client', 'colleague-clash', 'interrupted'],
  surprise: ['someone-helped', 'learned', 'plans-changed', 'covering-others', 'made-mistake'],
  conversation: ['felt-heard', 'learned', 'manager-tension', 'unclear-ask', 'unnoticed'],
  carrying: ['got-done', 'work-came-home', 'tight-deadline', 'job-worry', 'drained'],
  obstacle: ['steady-pace', 'waiting', 'unclear-ask', 'many-meetings', 'too-much'],
  yourself: ['solved-problem', 'learned', 'doubted-myself', 'made-mistake', 'drained'],
  friend: ['thanked', 'someone-helped', 'manager-tension', 'colleague-clash', 'hard-client'],
} as const satisfies Record<string, readonly Choice[]>;

export type Question = keyof typeof QUESTION_CHOICES;

export const QUESTIONS = Object.keys(QUESTION_CHOICES) as Question[];

export function isQuestion(id: string | null): id is Question {
  return id !== null && Object.hasOwn(QUESTION_CHOICES, id);
}

export function isChoice(id: string | null): id is Choice {
  return id !== null && Object.hasOwn(CHOICE_TAGS, id);
}
