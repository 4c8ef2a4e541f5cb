import { CHOICE_TAGS, isChoice } from '@desktide/shared/content/questions';
import { MILESTONE_CATEGORIES } from '@desktide/shared/content/milestones';
import { EVENT_TYPES, VALUES } from '@desktide/shared/content/reflection';
import { TAGS } from '@desktide/shared/content/tags';
import { MOODS } from '@desktide/shared/rules/moods';
import type { Label } from '@desktide/shared/rules/search';
import type { TFunction } from 'i18next';

/** The app's own words on a record. They are searched in the language that they are shown in. */
export function searchLabels(t: TFunction): Label[] {
  const choices = Object.keys(CHOICE_TAGS).filter(isChoice);
  return [
    ...choices.map((id): Label => [`choice:${id}`, t(`checkIn.choices.${id}`)]),
    ...MOODS.map((id): Label => [`mood:${id}`, t(`entry.feeling.${id}`)]),
    ...TAGS.map((id): Label => [`tag:${id}`, t(`tags.${id}`)]),
    ...EVENT_TYPES.map((id): Label => [`event:${id}`, t(`events.${id}.name`)]),
    ...VALUES.map((id): Label => [`value:${id}`, t(`values.${id}`)]),
    ...MILESTONE_CATEGORIES.map((id): Label => [`category:${id}`, t(`milestone.categories.${id}`)]),
    ['assessment', t('assessment.title')],
  ];
}
