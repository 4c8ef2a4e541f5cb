import type { Body } from '../schemas/records';

export type Preferences = Body<'preference'>;

/**
 * Each preference is a record of its own under a fixed id, so that a language chosen on one phone and a
 * reminder set on another both survive.
 */
export const PREFERENCE_IDS: Record<keyof Preferences, string> = {
  language: '00000000-0000-4000-8000-000000000001',
  reminderTime: '00000000-0000-4000-8000-000000000002',
  onboarded: '00000000-0000-4000-8000-000000000003',
  aiConsent: '00000000-0000-4000-8000-000000000004',
};
