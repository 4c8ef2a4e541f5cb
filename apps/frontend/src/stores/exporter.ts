import { dayOf, type Day } from '@desktide/shared/rules/days';
import { strongestFirst } from '@desktide/shared/rules/skills';
import { TIMELINE_TYPES, type ExportChoice, type TimelineItem } from '@desktide/shared/rules/timeline';
import type { Entry } from '@desktide/shared/schemas/records';
import { firstTimelineDay, timelinePage, type TimelineView } from '../db/timeline';
import { journalWriter } from '../i18n/journalText';
import { storyText, type Voice } from '../i18n/recordText';
import type { Base, Query } from './base';

/** The screen gets its turn between pages, so a page must be quick to write out. */
const PAGE = 200;

/** Without it, some text viewers take Vietnamese for another encoding. */
const BYTE_ORDER_MARK = '\ufeff';

export interface Exporter {
  /** Where "all time" begins. */
  firstDay: Query<Day | null>;
  /** The paragraphs of the text. There are none when the period holds nothing. */
  text(choice: ExportChoice, voice: Voice): Query<string[]>;
  share(choice: ExportChoice, paragraphs: string[]): Promise<void>;
  shareStory(reflection: Entry, voice: Voice): Promise<void>;
}

export function createExporter({ services, database, records }: Base): Exporter {
  return {
    firstDay: { key: 'first day', subjects: TIMELINE_TYPES, read: () => firstTimelineDay(database) },
    text: (choice, voice) => ({
      key: `text ${JSON.stringify(choice)}`,
      subjects: [...TIMELINE_TYPES, 'topicStep', 'skill'],
      async read() {
        const view: TimelineView = { ...choice, filter: choice.purpose === 'review' ? 'noCheckIns' : 'all' };
        const [steps, skills] = await Promise.all([records.list('topicStep'), records.list('skill')]);
        const writer = journalWriter(voice, choice, { steps, skills: skills.sort(strongestFirst) });
        let page: TimelineItem[] = [];
        do {
          page = await timelinePage(database, view, PAGE, page.at(-1));
          page.forEach(writer.add);
        } while (page.length === PAGE);
        return writer.finish();
      },
    }),
    share: ({ purpose }, paragraphs) =>
      services.sharing.textFile(
        `${BYTE_ORDER_MARK}${paragraphs.join('\n\n')}\n`,
        `desktide-${purpose === 'review' ? 'review' : 'journal'}-${dayOf(services.now())}.txt`,
      ),
    shareStory: (reflection, voice) =>
      services.sharing.message(storyText(voice, reflection), `desktide-story-${reflection.occurredOn}.txt`),
  };
}
