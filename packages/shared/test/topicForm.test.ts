import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CATALOGUE_IDS, TAG_TOPICS } from '../src/content/catalogue/topics';
import { CATALOGUE } from '../src/content/catalogue/words';
import { changedSteps, fitsLimits, MOST_STEPS, withMoreSteps, withReadyMade } from '../src/rules/topicForm';

const BLANK_FORM = { id: 'topic', name: '', source: 'manual', steps: [{ id: 'first', text: ' ' }] };

const selectTopic = (form, catalogueId, catalogue = CATALOGUE.en) =>
  withReadyMade(form, { catalogueId }, catalogue, randomUUID);
const getStepTexts = ({ steps }) => steps.map(({ text }) => text);

const CATALOGUE_FORMS = Object.values(CATALOGUE).flatMap((catalogue) =>
  CATALOGUE_IDS.map((id) => selectTopic(BLANK_FORM, id, catalogue)),
);

test('every catalogue topic is reachable from a tag', () => {
  expect(new Set(Object.values(TAG_TOPICS))).toEqual(new Set(CATALOGUE_IDS));
});

test('every catalogue topic has 4 to 6 steps', () => {
  expect(CATALOGUE_FORMS.filter(({ steps }) => steps.length < 4 || steps.length > 6)).toEqual([]);
});

test('every catalogue topic is within the text limits', () => {
  expect(CATALOGUE_FORMS.filter((form) => !fitsLimits(form))).toEqual([]);
});

test('selecting a second catalogue topic replaces the first', () => {
  const form = selectTopic(selectTopic(BLANK_FORM, 'listening'), 'focus');
  expect(form.name).toBe(CATALOGUE.en.focus.name);
  expect(getStepTexts(form)).toEqual(CATALOGUE.en.focus.steps);
});

test('selecting a catalogue topic preserves the typed name and steps', () => {
  const typed = { ...BLANK_FORM, name: 'Calm mornings', steps: [{ id: 'typed', text: 'Arrive early' }] };
  const form = selectTopic(selectTopic(typed, 'listening'), 'focus');
  expect(form.name).toBe('Calm mornings');
  expect(getStepTexts(form)).toEqual(['Arrive early', ...CATALOGUE.en.focus.steps]);
});

test('added steps stop at the limit', () => {
  const texts = Array.from({ length: MOST_STEPS + 1 }, (_, index) => `Step ${index}`);
  expect(getStepTexts(withMoreSteps(BLANK_FORM, texts, randomUUID))).toEqual(texts.slice(0, MOST_STEPS));
});

test('a step that the form already has is not added again', () => {
  const form = withMoreSteps(BLANK_FORM, ['One'], randomUUID);
  expect(getStepTexts(withMoreSteps(form, ['One', 'Two'], randomUUID))).toEqual(['One', 'Two']);
});

test('stored order values ascend in form order after any insertion, move or removal', () => {
  const ids = [...'abcdefgh'];
  fc.assert(
    fc.property(fc.array(fc.nat(6), { maxLength: 6 }), fc.shuffledSubarray(ids), (orders, formIds) => {
      const original = orders.toSorted().map((order, index) => ({ id: ids[index], text: 'Step', order }));
      const formSteps = formIds.map((id) => ({ id, text: 'Step' }));
      const writes = [...original, ...changedSteps(formSteps, original)];
      const storedOrders = formIds.map((id) => writes.findLast((step) => step.id === id).order);
      expect(storedOrders).toEqual([...new Set(storedOrders)].sort((a, b) => a - b));
    }),
  );
});
