import type { Day } from '@desktide/shared/rules/days';
import { groupByEach } from '@desktide/shared/rules/lists';
import type { ExportChoice, TimelineItem } from '@desktide/shared/rules/timeline';
import type { Item } from '@desktide/shared/schemas/records';
import type { TFunction } from 'i18next';
import { dotted } from './entryWords';
import { formatJournalItem, formatReviewItem, labelled, lines, type Voice } from './recordText';
import { levelWords } from './skillWords';

/** In the order of a review's sections. */
const KINDS = ['milestone', 'reflection', 'checkin', 'topic', 'assessment'] as const;
const HEADING_UNDERLINE = '--------';

type Kind = (typeof KINDS)[number];

export interface ExportParagraph {
  id: string;
  kind: Kind | 'skills';
  /** Consecutive paragraphs with the same `heading` form one section. */
  heading: string;
  text: string;
}

export interface ExportDocument {
  title: string;
  period: string;
  paragraphs: ExportParagraph[];
}

interface DocumentBuilder {
  /** Items must be added in descending timeline order. */
  addItem(item: TimelineItem): void;
  /** Returns null if no item was added. */
  buildDocument(): ExportDocument | null;
}

/** A review has one section per kind of record, and a full export one per day. Both ascend by date. */
export function createDocumentBuilder(
  voice: Voice,
  { purpose, first, last }: ExportChoice,
  { steps, skills }: { steps: Item<'topicStep'>[]; skills: Item<'skill'>[] },
): DocumentBuilder {
  const { t, formats } = voice;
  const isReview = purpose === 'review';
  const formatItem = isReview ? formatReviewItem : formatJournalItem;
  const stepsByTopicId = groupByEach(
    [...steps].sort((a, b) => a.order - b.order),
    (step) => [step.topicId],
  );
  const items: { id: string; kind: Kind; day: Day; text: string }[] = [];

  function buildTimelineParagraphs(): ExportParagraph[] {
    const ascending = [...items].reverse();
    const sections = isReview
      ? KINDS.map((kind) => ({
          heading: t(`exporting.sections.${kind}`),
          members: ascending.filter((item) => item.kind === kind),
        }))
      : [...groupByEach(ascending, ({ day }) => [day])].map(([day, members]) => ({
          heading: formats.day(day, 'longWithYear'),
          members,
        }));
    return sections.flatMap(({ heading, members }) =>
      members.map(({ id, kind, text }) => ({ id, kind, heading, text })),
    );
  }

  function buildSkillParagraphs(): ExportParagraph[] {
    if (skills.length === 0) return [];
    const text = lines(...skills.map(({ name, level }) => labelled(name, levelWords(t, level))));
    return [{ id: 'skills', kind: 'skills', heading: t('journey.parts.skills'), text }];
  }

  return {
    addItem(item) {
      const { id } = item.record;
      const kind = item.type === 'entry' ? item.record.kind : item.type;
      items.push({ id, kind, day: item.day, text: formatItem(voice, item, stepsByTopicId.get(id) ?? []) });
    },
    buildDocument() {
      const [newest, oldest] = [items[0], items.at(-1)];
      if (!newest || !oldest) return null;
      const bounds = new Set([first ?? oldest.day, last ?? newest.day]);
      return {
        title: t(`exporting.purposes.${purpose}.heading`),
        period: [...bounds].map((day) => formats.day(day, 'date')).join(' – '),
        paragraphs: [...buildTimelineParagraphs(), ...buildSkillParagraphs()],
      };
    },
  };
}

export function omitParagraphs(document: ExportDocument, ids: readonly string[]): ExportDocument {
  return { ...document, paragraphs: document.paragraphs.filter(({ id }) => !ids.includes(id)) };
}

export function isSectionStart({ paragraphs }: ExportDocument, index: number): boolean {
  return paragraphs[index]?.heading !== paragraphs[index - 1]?.heading;
}

/** Such as "2 milestones · 9 reflections". */
export function formatCounts(t: TFunction, { paragraphs }: ExportDocument): string {
  return dotted(
    ...KINDS.map((kind) => {
      const count = paragraphs.filter((paragraph) => paragraph.kind === kind).length;
      return count > 0 && t(`exporting.counts.${kind}`, { count });
    }),
  );
}

export function formatDocument(t: TFunction, document: ExportDocument): string {
  const header = lines(document.title.toUpperCase(), document.period, formatCounts(t, document));
  const body = document.paragraphs.map(({ heading, text }, index) =>
    isSectionStart(document, index) ? lines(heading, HEADING_UNDERLINE, text) : text,
  );
  return `${[header, ...body].join('\n\n')}\n`;
}
