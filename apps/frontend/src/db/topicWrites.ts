import { changedSteps, tidied, type TopicForm } from '@desktide/shared/rules/topicForm';
import type { Step, Topic } from '@desktide/shared/rules/topics';
import type { Write } from './records';

function topicWrite({ id, steps, ...body }: Omit<Topic, 'steps'> & { steps: unknown }): Write {
  return { type: 'topic', id, body };
}

function stepWrite({ id, ...body }: Step): Write {
  return { type: 'topicStep', id, body };
}

export function removal({ id }: Step): Write {
  return { type: 'topicStep', id, body: null };
}

/** A new topic, or one that another phone deleted while it was being edited here: no writing is lost. */
export function wholeWrites(form: TopicForm, original: Topic | null | undefined, now: number): Write[] {
  const { name, steps } = tidied(form);
  return [
    topicWrite({ status: 'active', createdAt: now, ...original, ...form, name }),
    ...steps.map((step, order) => {
      const was = original?.steps.find(({ id }) => id === step.id);
      return stepWrite({ topicId: form.id, doneAt: null, ...was, ...step, order });
    }),
  ];
}

/** Only what the form changed, laid over what is stored, so another phone's changes meanwhile stay. */
export function editWrites(form: TopicForm, original: Topic, stored: Topic): Write[] {
  const { name, steps } = tidied(form);
  return [
    ...(name === original.name ? [] : [topicWrite({ ...stored, name })]),
    ...changedSteps(steps, original.steps).map(({ was, ...step }) => {
      const current = stored.steps.find(({ id }) => id === step.id) ?? was;
      const text = current && step.text === was?.text ? current.text : step.text;
      return stepWrite({ topicId: form.id, doneAt: null, ...current, ...step, text });
    }),
    ...original.steps.filter(({ id }) => !steps.some((step) => step.id === id)).map(removal),
  ];
}
