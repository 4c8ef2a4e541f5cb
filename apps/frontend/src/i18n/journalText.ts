import type { Day } from '@desktide/shared/rules/days';
import { groupByEach } from '@desktide/shared/rules/lists';
import type { ExportChoice, TimelineItem } from '@desktide/shared/rules/timeline';
import type { Item } from '@desktide/shared/schemas/records';
import { dotted } from './entryWords';
import {
  assessmentText,
  entryText,
  labelled,
  lines,
  milestoneText,
  reflectionText,
  topicText,
  type Voice,
} from './recordText';
import { levelWords } from './skillWords';

const KINDS = ['milestone', 'reflection', 'checkin', 'topic', 'assessment'] as const;
const RULE = '--------';

export interface JournalWriter {
  /** Takes the items newest first. */
  add(item: TimelineItem): void;
  /** The paragraphs of the text, oldest day first. There are none if nothing was added. */
  finish(): string[];
}

export function journalWriter(
  voice: Voice,
  { purpose, ...period }: ExportChoice,
  { steps, skills }: { steps: Item<'topicStep'>[]; skills: Item<'skill'>[] },
): JournalWriter {
  const { t, formats } = voice;
  const stepsOf = groupByEach(
    [...steps].sort((a, b) => a.order - b.order),
    (step) => [step.topicId],
  );
  const days: { day: Day; heading: string; texts: string[] }[] = [];
  const counts = { milestone: 0, reflection: 0, checkin: 0, topic: 0, assessment: 0 };

  function textOf({ type, record }: TimelineItem): string {
    if (type === 'milestone') return milestoneText(voice, record);
    if (type === 'assessment') return assessmentText(voice, record);
    if (type === 'topic') return topicText(voice, record, stepsOf.get(record.id) ?? []);
    return purpose === 'review' ? reflectionText(voice, record) : entryText(voice, record);
  }

  return {
    add(item) {
      const { day } = item;
      if (days.at(-1)?.day !== day) days.push({ day, heading: formats.day(day, 'longWithYear'), texts: [] });
      days.at(-1)?.texts.unshift(textOf(item));
      counts[item.type === 'entry' ? item.record.kind : item.type]++;
    },
    finish() {
      const [newest, oldest] = [days[0], days.at(-1)];
      if (!newest || !oldest) return [];
      const ends = new Set([period.first ?? oldest.day, period.last ?? newest.day]);
      const skillLines = skills.map(({ name, level }) => labelled(name, levelWords(t, level)));
      return [
        lines(
          t(`exporting.purposes.${purpose}.heading`).toUpperCase(),
          [...ends].map((day) => formats.day(day, 'date')).join(' – '),
          dotted(
            ...KINDS.map(
              (kind) => counts[kind] > 0 && t(`exporting.counts.${kind}`, { count: counts[kind] }),
            ),
          ),
        ),
        ...[...days]
          .reverse()
          .flatMap(({ heading, texts: [first, ...rest] }) => [lines(heading, RULE, first), ...rest]),
        ...(skills.length > 0 ? [lines(t('journey.parts.skills'), RULE, ...skillLines)] : []),
      ];
    },
  };
}
