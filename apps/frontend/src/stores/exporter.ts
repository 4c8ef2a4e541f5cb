import { dayOf, type Day } from '@desktide/shared/rules/days';
import { strongestFirst } from '@desktide/shared/rules/skills';
import { TIMELINE_TYPES, type ExportChoice, type TimelineItem } from '@desktide/shared/rules/timeline';
import type { Entry } from '@desktide/shared/schemas/records';
import { firstTimelineDay, timelinePage, type TimelineView } from '../db/timeline';
import { createDocumentBuilder, type ExportDocument } from '../i18n/exportDocument';
import { storyText, type Voice } from '../i18n/recordText';
import type { Base, Query } from './base';

/** The screen gets its turn between pages, so a page must be quick to write out. */
const PAGE = 200;

/** Without it, some text viewers take Vietnamese for another encoding. */
const BYTE_ORDER_MARK = '\ufeff';

export interface Exporter {
  /** Where "all time" begins. */
  firstDay: Query<Day | null>;
  /** The result is null if no record matches `choice`. */
  queryDocument(choice: ExportChoice, voice: Voice): Query<ExportDocument | null>;
  shareText(choice: ExportChoice, text: string): Promise<void>;
  shareStory(reflection: Entry, voice: Voice): Promise<void>;
}

export function createExporter({ services, database, records, closing }: Base): Exporter {
  // The last export stays in the cache directory, and must not outlive the session.
  closing.addEventListener('abort', () => services.sharing.tidy());
  return {
    firstDay: { key: 'first day', subjects: TIMELINE_TYPES, read: () => firstTimelineDay(database) },
    queryDocument: (choice, voice) => ({
      key: `export ${JSON.stringify(choice)}`,
      subjects: [...TIMELINE_TYPES, 'topicStep', 'skill'],
      async read() {
        const view: TimelineView = { ...choice, filter: choice.purpose === 'review' ? 'noCheckIns' : 'all' };
        const [steps, skills] = await Promise.all([records.list('topicStep'), records.list('skill')]);
        const builder = createDocumentBuilder(voice, choice, { steps, skills: skills.sort(strongestFirst) });
        let page: TimelineItem[] = [];
        do {
          page = await timelinePage(database, view, PAGE, page.at(-1));
          page.forEach(builder.addItem);
        } while (page.length === PAGE);
        return builder.buildDocument();
      },
    }),
    shareText: ({ purpose }, text) =>
      services.sharing.textFile(
        BYTE_ORDER_MARK + text,
        `desktide-${purpose === 'review' ? 'review' : 'journal'}-${dayOf(services.now())}.txt`,
      ),
    shareStory: (reflection, voice) =>
      services.sharing.message(storyText(voice, reflection), `desktide-story-${reflection.occurredOn}.txt`),
  };
}
