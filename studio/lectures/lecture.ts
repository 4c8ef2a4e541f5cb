import type { Language } from '@desktide/shared/content/languages';
import type { IllustrationName } from './illustrations';

type LocalizedText = Record<Language, string>;

export interface Card {
  /** `avoid` draws a cross and an outline. `try` draws a tick. */
  variant?: 'avoid' | 'try';
  label: LocalizedText;
  text: LocalizedText;
}

interface Slide {
  illustration: IllustrationName;
  overline: LocalizedText;
  /** A newline forces a line break, which keeps a Vietnamese compound word on one line. */
  title: LocalizedText;
  text?: LocalizedText;
  cards?: Card[];
  steps?: LocalizedText[];
}

export interface Lecture {
  id: string;
  colours: { primary: string; secondary: string; backdrop: string; tint: string };
  /** Index 0 is the title slide. */
  slides: Slide[];
}
