import { TAG_TOPICS, type CatalogueId } from '../content/catalogue/topics';
import { isLifting, type Tag } from '../content/tags';
import type { Body, Item } from '../schemas/records';
import { dayOf, daysBetween, type Day } from './days';
import { groupByEach } from './lists';
import { WINDOW_DAYS, type Recurrence } from './patterns';

export type Step = Item<'topicStep'>;
export type Topic = Item<'topic'> & { steps: Step[] };
type Standing = Pick<Body<'topic'>, 'status' | 'completedOn'>;

export interface Suggestion {
  catalogueId: CatalogueId;
  tag: Tag;
  count: number;
}

/** A step whose topic is missing, because it has yet to arrive or was deleted, is left out. */
export function withSteps(topics: readonly Item<'topic'>[], steps: readonly Step[]): Topic[] {
  // Two phones can give two steps one place, and the ids settle it the same way on both.
  const ordered = [...steps].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
  const byTopic = groupByEach(ordered, (step) => [step.topicId]);
  return topics.map((topic) => ({ ...topic, steps: byTopic.get(topic.id) ?? [] }));
}

export function ticksOf(steps: readonly Step[]): number[] {
  return steps.flatMap(({ doneAt }) => doneAt ?? []);
}

/**
 * A topic is finished once all of its steps are ticked. A date that it already has stays, so that phones
 * in two time zones agree on it. With no steps nothing changes: they may still be on their way.
 */
export function standingOf({ status, completedOn }: Standing, steps: readonly Step[]): Standing {
  if (steps.length === 0) return { status, completedOn };
  const ticks = ticksOf(steps);
  const finished = ticks.length === steps.length;
  return {
    status: status === 'archived' ? status : finished ? 'done' : 'active',
    completedOn: finished ? (completedOn ?? dayOf(Math.max(...ticks))) : null,
  };
}

export function isActive({ status }: Topic): boolean {
  return status === 'active';
}

export function nextStep({ steps }: Topic): Step | undefined {
  return steps.find(({ doneAt }) => doneAt === null);
}

/** The active topic that already works on this pattern, or else is this ready-made topic. */
export function underWay(topics: readonly Topic[], catalogueId: CatalogueId, tag?: Tag): Topic | undefined {
  const active = topics.filter(isActive);
  return (
    active.find((topic) => tag && topic.tag === tag) ??
    active.find((topic) => topic.catalogueId === catalogueId)
  );
}

/** The steps ticked today, in that order, and then the next one of the topic that has waited longest. */
export function stepsForToday(topics: readonly Topic[], today: Day): { topic: Topic; step: Step }[] {
  const ticked = topics
    .filter(({ status }) => status !== 'archived')
    .flatMap((topic) => topic.steps.map((step) => ({ topic, step })))
    .filter(({ step }) => step.doneAt !== null && dayOf(step.doneAt) === today)
    .sort((a, b) => Number(a.step.doneAt) - Number(b.step.doneAt));
  const lastTick = ({ steps }: Topic): number => Math.max(0, ...ticksOf(steps));
  const waiting = topics
    .filter(isActive)
    .sort((a, b) => lastTick(a) - lastTick(b))
    .flatMap((topic) => {
      const step = nextStep(topic);
      return step ? { topic, step } : [];
    });
  return [...ticked, ...waiting.slice(0, 1)];
}

/** A topic for each pattern, what weighs before what lifts, less those under way or lately finished. */
export function suggestTopics(
  patterns: readonly Recurrence[],
  topics: readonly Topic[],
  today: Day,
): Suggestion[] {
  const lately = topics.filter(
    ({ completedOn }) => completedOn && daysBetween(completedOn, today) < WINDOW_DAYS,
  );
  return patterns
    .map(({ tag, count }) => ({ catalogueId: TAG_TOPICS[tag], tag, count }))
    .sort((a, b) => Number(isLifting(a.tag)) - Number(isLifting(b.tag)))
    .filter(
      ({ catalogueId, tag }, index, all) =>
        !underWay(topics, catalogueId, tag) &&
        ![...lately, ...all.slice(0, index)].some((other) => other.catalogueId === catalogueId),
    );
}
