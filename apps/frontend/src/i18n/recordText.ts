import { DIMENSIONS } from '@desktide/shared/content/assessment';
import { isChoice, isQuestion } from '@desktide/shared/content/questions';
import { isEventType } from '@desktide/shared/content/reflection';
import { isTag } from '@desktide/shared/content/tags';
import { scoreOf } from '@desktide/shared/rules/assessment';
import { nearestMood } from '@desktide/shared/rules/moods';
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

export function reflectionText(voice: Voice, reflection: Entry): string {
  return lines(
    labelled(voice.t('entry.kinds.reflection'), reflection.title),
    ...storyParts(voice, reflection),
  );
}

/** The whole of an entry, its private parts too. */
export function entryText(voice: Voice, entry: Entry): string {
  const { t } = voice;
  const { kind, mood, questionId, choice, note, eventType, tags, followUp } = entry;
  return lines(
    kind === 'reflection' ? reflectionText(voice, entry) : t('entry.kinds.checkin'),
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

export function milestoneText({ t }: Voice, { title, category, note }: Item<'milestone'>): string {
  const kind = category === 'other' ? '' : ` (${t(`milestone.categories.${category}`)})`;
  return lines(labelled(t('milestone.title'), title + kind), note);
}

export function assessmentText({ t, formats }: Voice, { total, answers }: Item<'assessment'>): string {
  return lines(
    labelled(t('assessment.title'), totalWords(t, total)),
    dotted(
      ...DIMENSIONS.map(
        (dimension) =>
          `${t(`assessment.dimensions.${dimension}.name`)} ${formats.score(scoreOf(answers, dimension))}`,
      ),
    ),
  );
}

export function topicText(
  { t }: Voice,
  { name }: Item<'topic'>,
  steps: readonly Item<'topicStep'>[],
): string {
  return lines(
    labelled(t('journey.topicDone'), name),
    ...steps.map(({ text, doneAt }) => doneAt !== null && `- ${text}`),
  );
}
