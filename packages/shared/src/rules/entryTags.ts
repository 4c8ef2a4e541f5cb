import { CHOICE_TAGS, isChoice } from '../content/questions';
import { EVENT_TAGS, isEventType } from '../content/reflection';
import type { Tag } from '../content/tags';
import type { Entry } from '../schemas/records';
import { findTags } from './tagging/findTags';
import type { Span } from './text';

/** The takeaway is left out: it is a plan, not an event. */
const TAGGED_FIELDS = ['note', 'moment', 'valueNote', 'title'] as const;

type TaggedField = (typeof TAGGED_FIELDS)[number];
type Corrections = Pick<Entry, 'tagsAdded' | 'tagsRemoved'>;

export type Taggable = Partial<Pick<Entry, TaggedField | 'choice' | 'eventType'>> & Corrections;

export interface Passage {
  tag: Tag;
  field: TaggedField;
  text: string;
  spans: Span[];
}

/** The tag of the answer or the event type that the user picked. */
export function pickedTag({ choice = null, eventType = null }: Taggable): Tag | null {
  if (isChoice(choice)) return CHOICE_TAGS[choice];
  return isEventType(eventType) ? EVENT_TAGS[eventType] : null;
}

/** Every text of the entry that earns a tag, with the words that earn it. */
export function passagesOf(entry: Taggable): Passage[] {
  return TAGGED_FIELDS.flatMap((field) => {
    const text = entry[field];
    return text ? findTags(text).map((match) => ({ ...match, field, text })) : [];
  });
}

export function tagsOf(entry: Taggable): string[] {
  const tags = [pickedTag(entry), ...passagesOf(entry).map(({ tag }) => tag), ...(entry.tagsAdded ?? [])];
  return [...new Set(tags)].filter((tag) => tag !== null).filter((tag) => !entry.tagsRemoved?.includes(tag));
}

/** The entry's corrections once the user has said whether `tag` belongs on it. */
export function corrected(entry: Corrections, tag: Tag, belongs: boolean): Required<Corrections> {
  const added = (entry.tagsAdded ?? []).filter((other) => other !== tag);
  const removed = (entry.tagsRemoved ?? []).filter((other) => other !== tag);
  (belongs ? added : removed).push(tag);
  return { tagsAdded: added, tagsRemoved: removed };
}
