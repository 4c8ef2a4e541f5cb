import { isCatalogueId, type Catalogue, type ReadyMade } from '../content/catalogue/topics';
import { TEXT_LIMITS } from '../schemas/limits';
import { fitsLimit, isBlank, oneLine } from './text';
import type { Step, Topic } from './topics';

export const MOST_STEPS = 20;

export type StepForm = Pick<Step, 'id' | 'text'>;

/** A topic while it is being written: its texts are as typed, and may be blank or too long. */
export type TopicForm = Pick<Topic, 'id' | 'name' | 'source' | 'catalogueId' | 'tag'> & { steps: StepForm[] };

export function fitsLimits({ name, steps }: TopicForm): boolean {
  return (
    fitsLimit(name, TEXT_LIMITS.topicName) && steps.every(({ text }) => fitsLimit(text, TEXT_LIMITS.stepText))
  );
}

/** The name and steps as they are stored: each on one line, with blank steps dropped. */
export function tidied({ name, steps }: TopicForm): Pick<TopicForm, 'name' | 'steps'> {
  return {
    name: oneLine(name),
    steps: steps.map(({ id, text }) => ({ id, text: oneLine(text) })).filter(({ text }) => text !== ''),
  };
}

export function isChanged(form: TopicForm, initial: TopicForm): boolean {
  return JSON.stringify(tidied(form)) !== JSON.stringify(tidied(initial));
}

/** Adds steps after those already written, as far as there is room, and none twice. */
export function withMoreSteps(form: TopicForm, texts: readonly string[], newId: () => string): TopicForm {
  const written = form.steps.filter(({ text }) => !isBlank(text));
  const added = texts
    .filter((text) => !written.some((step) => step.text === text))
    .slice(0, Math.max(0, MOST_STEPS - written.length));
  return { ...form, steps: [...written, ...added.map((text) => ({ id: newId(), text }))] };
}

/** Fills the form from a ready-made topic. It replaces the words of an earlier pick, never the user's. */
export function withReadyMade(
  form: TopicForm,
  { catalogueId, tag }: ReadyMade,
  catalogue: Catalogue,
  newId: () => string,
): TopicForm {
  const earlier = isCatalogueId(form.catalogueId) ? catalogue[form.catalogueId] : null;
  const { name, steps } = catalogue[catalogueId];
  const own: TopicForm = {
    id: form.id,
    name: isBlank(form.name) || form.name === earlier?.name ? name : form.name,
    source: tag ? 'pattern' : 'manual',
    catalogueId,
    tag,
    steps: form.steps.filter(({ text }) => !earlier?.steps.includes(text)),
  };
  return withMoreSteps(own, steps, newId);
}

/**
 * The steps that a form adds, rewords or moves. They share out the places that they had, so the rest need
 * no rewriting, which could undo a tick made on another phone.
 */
export function changedSteps(
  steps: readonly StepForm[],
  original: readonly Step[],
): (StepForm & { order: number; was?: Step })[] {
  const places = original.filter(({ id }) => steps.some((step) => step.id === id)).map(({ order }) => order);
  let order = -1;
  return steps.flatMap((step, index) => {
    order = Math.max(order + 1, places[index] ?? 0);
    const was = original.find(({ id }) => id === step.id);
    return was?.text === step.text && was.order === order ? [] : { ...step, order, was };
  });
}
