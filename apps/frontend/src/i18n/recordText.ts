import { DIMENSIONS } from '@desktide/shared/content/assessment';
import { isChoice, isQuestion } from '@desktide/shared/content/questions';
import { isEventType } from '@desktide/shared/content/reflection';
import { isTag } from '@desktide/shared/content/tags';
import { scoreOf } from '@desktide/shared/rules/assessment';
import { nearestMood } from '@desktide/shared/rules/moods';
import type { TimelineItem } from '@desktide/shared/rules/timeline';
import type { Entry, Item } from '@desktide/shared/schemas/records';
import type { TFunction } from 'i18next';
import { totalWords } from './assessmentWords';
import { dotted, valueNames } from './entryWords';
import type { Formats } from './formats';

/** The language that a text is written in. */
export interface Voice {
  t: TFunction;
  formats: Formats;
}

type Part = string | false | null | undefined;

export function lines(...parts: Part[]): string {
  return parts.filter(Boolean).join('\n');
}

// Not through `t`, which would take "{{…}}" in the user's words for a placeholder.
export function labelled(label: string, text: Part): string {
  return text ? `${label}: ${text}` : '';
}

/** What a reflection tells, with nothing of how it felt. */
function storyParts(
  { t, formats }: Voice,
  { moment, values, valueNote, takeaway, followUp }: Entry,
): string[] {
  const outcome =
    followUp?.answer === 'tried' &&
    (followUp.note ?? t('exporting.tried', { date: formats.day(followUp.on, 'date') }));
  return [
    labelled(t('reflection.moment.label'), moment),
    labelled(t('entry.mattered'), [valueNames(t, values), valueNote].filter(Boolean).join('. ')),
    labelled(t('exporting.labels.takeaway'), takeaway),
    labelled(t('exporting.labels.outcome'), outcome),
  ].filter(Boolean);
}

export function storyText(voice: Voice, reflection: Entry): string {
  const heading = lines(reflection.title, voice.formats.day(reflection.occurredOn, 'date'));
  return [heading, ...storyParts(voice, reflection)].join('\n\n');
}

/** Every field of `entry`, including mood and tags. */
function formatFullEntry(voice: Voice, entry: Entry): string {
  const { t } = voice;
  const { kind, mood, questionId, choice, note, eventType, tags, followUp } = entry;
  return lines(
    kind === 'reflection'
      ? lines(labelled(t('entry.kinds.reflection'), entry.title), ...storyParts(voice, entry))
      : t('entry.kinds.checkin'),
    followUp && followUp.answer !== 'tried' && labelled(t('exporting.labels.outcome'), followUp.note),
    isEventType(eventType) && labelled(t('exporting.labels.event'), t(`events.${eventType}.name`)),
    mood !== null && labelled(t('exporting.labels.mood'), t(`moods.${nearestMood(mood)}`)),
    isQuestion(questionId) &&
      isChoice(choice) &&
      `${t(`checkIn.questions.${questionId}`)} ${t(`checkIn.choices.${choice}`)}`,
    note && labelled(t('exporting.labels.note'), note),
    labelled(
      t('entry.tags.title'),
      tags
        .filter(isTag)
        .map((tag) => t(`tags.${tag}`))
        .join(', '),
    ),
  );
}

function formatDimensionScores({ t, formats }: Voice, { answers }: Item<'assessment'>): string {
  return dotted(
    ...DIMENSIONS.map(
      (dimension) =>
        `${t(`assessment.dimensions.${dimension}.name`)} ${formats.score(scoreOf(answers, dimension))}`,
    ),
  );
}

function formatCompletedSteps(steps: readonly Item<'topicStep'>[]): string {
  return lines(...steps.map(({ text, doneAt }) => doneAt !== null && `- ${text}`));
}

function getCategoryLabel(t: TFunction, { category }: Item<'milestone'>): string | null {
  return category === 'other' ? null : t(`milestone.categories.${category}`);
}

/** For a section headed by a date, so the text names the item's type. `steps` applies to a topic. */
export function formatJournalItem(
  voice: Voice,
  { type, record }: TimelineItem,
  steps: readonly Item<'topicStep'>[],
): string {
  const { t } = voice;
  switch (type) {
    case 'entry':
      return formatFullEntry(voice, record);
    case 'milestone': {
      const category = getCategoryLabel(t, record);
      const title = category ? `${record.title} (${category})` : record.title;
      return lines(labelled(t('milestone.title'), title), record.note);
    }
    case 'topic':
      return lines(labelled(t('journey.topicDone'), record.name), formatCompletedSteps(steps));
    case 'assessment':
      return lines(
        labelled(t('assessment.title'), totalWords(t, record.total)),
        formatDimensionScores(voice, record),
      );
  }
}

/** For a section headed by a type, so the text has the item's date. It has no mood or tags. */
export function formatReviewItem(
  voice: Voice,
  { type, record, day }: TimelineItem,
  steps: readonly Item<'topicStep'>[],
): string {
  const { t, formats } = voice;
  const date = formats.day(day, 'date');
  switch (type) {
    case 'entry':
      return lines(record.title, date, ...storyParts(voice, record));
    case 'milestone':
      return lines(record.title, dotted(date, getCategoryLabel(t, record)), record.note);
    case 'topic':
      return lines(record.name, date, formatCompletedSteps(steps));
    case 'assessment':
      return lines(totalWords(t, record.total), date, formatDimensionScores(voice, record));
  }
}
