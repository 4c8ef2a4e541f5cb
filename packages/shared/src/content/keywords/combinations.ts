import type { Tag } from '../tags';

/**
 * Cues that earn a tag only together, in any order and any language. Each part names one of the tag's
 * `concepts` or, with `@`, a class. A name listed twice needs two matches, and `!@class` must be absent.
 */
export const COMBINATIONS: Record<Tag, string[]> = {
  'deadline-pressure': [
    'dueDate + unfinished',
    'dueDate + haste',
    'dueDate + @anxious',
    'dueDate + dueDate + @task + !@calm',
    'movedEarlier + unfinished',
    'movedEarlier + @task',
    'movedEarlier + dueDate',
    'movedEarlier + haste',
    'movedEarlier + @anxious',
    'haste + unfinished',
    'unfinished + @soon + @anxious',
    'haste + @soon + @task',
  ],
  overload: [
    'volume + understaffing',
    'volume + extraWork',
    'volume + strain',
    'understaffing + extraWork',
    'understaffing + strain',
    'extraWork + strain',
    'understaffing + understaffing + !@calm',

    'strain + strain',
  ],
  'after-hours': [
    'offHours + activity + !@calm',
    'scheduledEnd + overrun',
    'overrun + activity + !@calm',
    'sacrifice + activity',
    'sacrifice + overrun',
    'sacrifice + offHours + @work',
  ],
  'meeting-overload': [
    'meeting + excess + !@calm',
    'meeting + futility',
    'meeting + meeting + meeting + !@calm',
  ],
  interruptions: [
    'source + lostFocus',
    'source + focusedWork',
    'source + source + repetition',
    'lostFocus + repetition',
    'focusedWork + repetition + @person',
  ],
  'unclear-direction': [
    'inconsistency + instruction',
    'inconsistency + confusion',
    'vagueness + instruction',
    'vagueness + confusion',
    'confusion + instruction',
    'confusion + confusion',
    'vagueness + vagueness',
  ],
  blocked: [
    'standstill + dependency + !@calm',
    'standstill + outage',
    'outage + dependency',
    'dependency + provider + duration',

    'standstill + provider + duration',
  ],
  'manager-friction': [
    '@hostile + @boss + !@client',
    '@harsh + @boss + !@client',
    '@quarrel + @boss + !@peer + !@client',
    '@slight + @boss + !@peer',
    'abuseOfPower + @boss + !@calm',
  ],
  'colleague-friction': [
    '@conflict + colleague + !@boss + !@client + !@stranger',
    'misconduct + colleague',
    'misconduct + @slight + !@boss + !@client',
    'misconduct + misconduct + !@boss + !@client',
  ],
  'client-friction': [
    '@hostile + client',
    '@harsh + client',
    '@slight + client + !@peer',
    '@conflict + @transaction + !@boss + !@peer + !@name',
    'complaint + client',
    'demand + client + excess',
  ],
  criticism: [
    'fault + assessment',
    'fault + remark + ownWork + !@calm',
    'assessment + @hurt',
    'remark + ownWork + @hurt',
  ],
  overlooked: [
    'ownEffort + otherRecipient',
    'reward + otherRecipient',
    'ownEffort + noResponse',
    'reward + omission',
    'ownEffort + omission',
    'otherRecipient + omission',
  ],
  mistake: [
    'error + ownAction + !@calm',
    'error + remorse',
    'error + repair',

    'damage + remorse',
    'damage + repair',
    'remorse + repair',
  ],
  'self-doubt': [
    'competence + introspection',
    'comparison + shortfall',
    'comparison + introspection',
    'shortfall + introspection',
  ],
  'job-insecurity': ['threat + stake', 'threat + @anxious', 'threat + threat + !@calm'],
  exhaustion: ['symptom + exertion', 'symptom + symptom', 'symptom + aftermath'],
  recognition: [
    'praise + message + @person + !@conflict',
    'praise + message + ownWork + !@conflict',
    'praise + message + @glad',
    'reward + ownWork + !@conflict + !@upset',
    'reward + @glad',
    'gesture + @person + !@conflict',
  ],
  progress: ['completion + relief', 'improvement + relief', 'completion + improvement'],
  support: [
    'assistance + gratitude',
    'assistance + need + !@slight',
    'assistance + assistance + @person + !@slight',
  ],
  learning: [
    'insight + source',
    'insight + method',
    'source + usefulness',
    'ability + source',
    'ability + method',
    'ability + @glad',
    'source + method + @glad',
  ],
};

/** Ambiguous combinations, used only for a short text that earns no tag otherwise. */
export const FALLBACK_COMBINATIONS: Partial<Record<Tag, string[]>> = {
  'after-hours': ['overrun + @work + !@calm'],
  'deadline-pressure': ['dueDate + @upset + !@calm'],
  overload: ['volume + volume + !@calm'],
  'meeting-overload': ['meeting + @upset + !@calm'],
  interruptions: ['source + repetition + !@calm'],
  'unclear-direction': ['inconsistency + !@calm'],
  blocked: ['standstill + duration + !@calm', 'standstill + provider + !@calm'],
  'colleague-friction': ['@hostile + !@boss + !@client + !@stranger + !@transaction'],
  'manager-friction': ['@upset + @boss + !@calm'],
  overlooked: ['otherRecipient + @upset', 'noResponse + @upset'],
  mistake: ['damage + !@conflict'],
  recognition: ['gesture + !@conflict'],
  learning: ['ability + @work'],
  progress: [
    'completion + deliverable + !@calm + !@conflict + !@upset',
    'improvement + deliverable + !@upset',
  ],
  support: ['assistance + @person + !@conflict + !@upset'],
};
