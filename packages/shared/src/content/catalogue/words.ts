import type { Language } from '../languages';
import { ENGLISH } from './en';
import type { Catalogue } from './topics';
import { VIETNAMESE } from './vi';

/** Starting a topic copies these words into the journal, where they are the user's own to change. */
export const CATALOGUE: Record<Language, Catalogue> = { en: ENGLISH, vi: VIETNAMESE };
