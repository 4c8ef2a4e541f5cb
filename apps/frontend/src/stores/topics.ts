import type { ReadyMade } from '@desktide/shared/content/catalogue/topics';
import { CATALOGUE } from '@desktide/shared/content/catalogue/words';
import type { Tag } from '@desktide/shared/content/tags';
import { beforeAndSince, type BeforeAndSince } from '@desktide/shared/rules/beforeAndSince';
import { addDays, dayOf, type Day } from '@desktide/shared/rules/days';
import { WINDOW_DAYS } from '@desktide/shared/rules/patterns';
import { withMoreSteps, withReadyMade, type TopicForm } from '@desktide/shared/rules/topicForm';
import { underWay, type Step, type Topic } from '@desktide/shared/rules/topics';
import type { Entry } from '@desktide/shared/schemas/records';
import pLimit from 'p-limit';
import { loggedBetween } from '../db/entries';
import { allTopics, linkedReflections, storeStandings } from '../db/topics';
import { editWrites, removal, wholeWrites } from '../db/topicWrites';
import type { Base, Query } from './base';

export interface Topics {
  all: Query<Topic[]>;
  byId(id: string): Query<Topic | null>;
  reflections(id: string): Query<Entry[]>;
  beforeAndSince(tag: Tag, startedOn: Day, today: Day): Query<BeforeAndSince>;
  /** The ids are made here, so saving the same form twice gives one topic. */
  newForm(): TopicForm;
  fill(form: TopicForm, choice: ReadyMade): TopicForm;
  /** Appends the model's `steps`, and changes a `manual` source to `ai`. */
  addSuggestedSteps(form: TopicForm, steps: string[]): TopicForm;
  /** `original` is the topic as it was when its form opened. */
  save(form: TopicForm, original?: Topic | null): Promise<void>;
  /** Stores a topic and its steps in one go, and resolves with its id. */
  create(topic: { name: string; source: Topic['source']; steps: string[]; tag?: Tag }): Promise<string>;
  /** Creates a ready-made topic unless it is under way already, and resolves with its id. */
  start(choice: ReadyMade): Promise<string>;
  /** Ticks a step for a day, or unticks it with null. */
  markStep(step: Step, day: Day | null): Promise<void>;
  setArchived(id: string, archived: boolean): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createTopics({ services, appearance, database, records, changes }: Base): Topics {
  const { now, newId } = services;
  const subjects = ['topic', 'topicStep'];
  const inTurn = pLimit(1);

  // Screens work the standing out for themselves, so a copy that fails can wait for the next change.
  const settle = (redatedId?: string): Promise<void> =>
    inTurn(() => storeStandings(records, redatedId)).catch(() => {});

  // The last two steps may be ticked on different phones, and then neither saw the topic finish.
  changes.subscribe((change) => {
    if (change.subjects.some((subject) => subjects.includes(subject))) void settle();
  });

  async function find(id: string): Promise<Topic | null> {
    return (await allTopics(records)).find((topic) => topic.id === id) ?? null;
  }

  function update(id: string, fields: Partial<Pick<Topic, 'status' | 'tag'>>): Promise<void> {
    return records.revise('topic', id, (stored) => (stored ? { ...stored, ...fields } : undefined));
  }

  const topics: Topics = {
    all: { key: 'topics', subjects, read: () => allTopics(records) },
    byId: (id) => ({ key: `topic ${id}`, subjects, read: () => find(id) }),
    reflections: (id) => ({
      key: `reflections on ${id}`,
      subjects: ['entry'],
      read: () => linkedReflections(records, id),
    }),
    beforeAndSince: (tag, startedOn, today) => ({
      key: `before and since ${tag} ${startedOn} ${today}`,
      subjects: ['entry'],
      async read() {
        const entries = await loggedBetween(database, addDays(startedOn, 1 - WINDOW_DAYS), today);
        return beforeAndSince(tag, entries, startedOn, today);
      },
    }),
    newForm: () => ({ id: newId(), name: '', source: 'manual', steps: [{ id: newId(), text: '' }] }),
    fill: (form, choice) =>
      withReadyMade(form, choice, CATALOGUE[appearance.state.getState().language], newId),
    addSuggestedSteps: (form, steps) =>
      withMoreSteps({ ...form, source: form.source === 'manual' ? 'ai' : form.source }, steps, newId),
    async save(form, original) {
      const stored = await find(form.id);
      const writes =
        stored && original ? editWrites(form, original, stored) : wholeWrites(form, original, now());
      if (writes.length > 0) await records.write(...writes);
      await settle();
    },
    async create({ steps, ...fields }) {
      const form = withMoreSteps({ ...topics.newForm(), ...fields }, steps, newId);
      await topics.save(form);
      return form.id;
    },
    async start(choice) {
      const active = underWay(await allTopics(records), choice.catalogueId, choice.tag);
      if (active) {
        if (choice.tag && !active.tag) await update(active.id, { tag: choice.tag });
        return active.id;
      }
      const form = topics.fill(topics.newForm(), choice);
      await topics.save(form);
      return form.id;
    },
    async markStep({ id, topicId }, day) {
      // An earlier day is marked at noon, which stays on that date through most travel.
      const doneAt = day === null ? null : day === dayOf(now()) ? now() : Date.parse(`${day}T12:00:00`);
      await records.revise('topicStep', id, (stored) => (stored ? { ...stored, doneAt } : undefined));
      await settle(topicId);
    },
    async setArchived(id, archived) {
      await update(id, { status: archived ? 'archived' : 'active' });
      await settle();
    },
    async remove(id) {
      const steps = (await find(id))?.steps ?? [];
      await records.write({ type: 'topic', id, body: null }, ...steps.map(removal));
    },
  };
  return topics;
}
