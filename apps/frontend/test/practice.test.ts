import { stepsForToday, suggestTopics } from '@desktide/shared/rules/topics';
import { describe, expect, test } from 'vitest';
import { openWriter } from './support/writing';

const createTopic = (writer, steps) =>
  writer.journal.topics.create({ name: 'Listening', source: 'manual', steps });
const readTopic = (writer, id) => writer.journal.topics.byId(id).read();
const listTopics = (writer) => writer.journal.topics.all.read();

async function markStep(writer, topicId, index, day = writer.today()) {
  const { steps } = await readTopic(writer, topicId);
  await writer.journal.topics.markStep(steps[index], day);
}

describe('completion', () => {
  /** The step at index 1 is done on 12 January, and the step at index 0 on 15 January at 06:30. */
  async function createCompletedTopic() {
    const writer = await openWriter();
    const id = await createTopic(writer, ['One', 'Two']);
    await markStep(writer, id, 1);
    await markStep(writer.at('01-15 06:30'), id, 0);
    return { writer, id };
  }

  test('a topic is completed on the day of its last checked step', async () => {
    const { writer, id } = await createCompletedTopic();
    expect(await readTopic(writer, id)).toMatchObject({ status: 'done', completedOn: '2027-01-15' });
  });

  test('a change of time zone does not move the completion date', async () => {
    const { writer, id } = await createCompletedTopic();
    writer.flyTo('America/Los_Angeles');
    expect((await readTopic(writer, id)).completedOn).toBe('2027-01-15');
  });

  test('changing the date of the last checked step moves the completion date', async () => {
    const { writer, id } = await createCompletedTopic();
    await markStep(writer, id, 0, '2027-01-13');
    expect((await readTopic(writer, id)).completedOn).toBe('2027-01-13');
  });

  test('unchecking a step reactivates the topic', async () => {
    const { writer, id } = await createCompletedTopic();
    await markStep(writer, id, 0, null);
    expect(await readTopic(writer, id)).toMatchObject({ status: 'active', completedOn: null });
  });

  test('adding a step reactivates the topic', async () => {
    const { writer, id } = await createCompletedTopic();
    const original = await readTopic(writer, id);
    const steps = [...original.steps, { id: crypto.randomUUID(), text: 'Three' }];
    await writer.journal.topics.save({ ...original, steps }, original);
    expect(await readTopic(writer, id)).toMatchObject({ status: 'active', completedOn: null });
  });

  test('removing the only unchecked step completes the topic', async () => {
    const writer = await openWriter();
    const id = await createTopic(writer, ['One', 'Two']);
    await markStep(writer, id, 0);
    const original = await readTopic(writer, id);
    await writer.journal.topics.save({ ...original, steps: [original.steps[0]] }, original);
    expect((await readTopic(writer, id)).status).toBe('done');
  });
});

describe('saving a topic', () => {
  function buildForm(writer, name = 'Listening', text = 'Ask first') {
    return { ...writer.journal.topics.newForm(), name, steps: [{ id: crypto.randomUUID(), text }] };
  }

  test('a failed write stores nothing', async () => {
    const writer = await openWriter();
    writer.services.databases.before = async (sql) => {
      if (sql.startsWith('INSERT')) throw new Error('SQLITE_FULL');
    };
    await expect(writer.journal.topics.save(buildForm(writer))).rejects.toMatchObject({ code: 'storage' });
    expect(await listTopics(writer)).toEqual([]);
  });

  test('two concurrent saves of one form store one topic', async () => {
    const writer = await openWriter();
    const form = buildForm(writer);
    await Promise.all([writer.journal.topics.save(form), writer.journal.topics.save(form)]);
    expect(await listTopics(writer)).toMatchObject([{ id: form.id, steps: form.steps }]);
  });

  test('whitespace in the name and the steps is normalized', async () => {
    const writer = await openWriter();
    await writer.journal.topics.save(buildForm(writer, '  Lắng   nghe ', ' Ask\r\nfirst '));
    expect(await listTopics(writer)).toMatchObject([{ name: 'Lắng nghe', steps: [{ text: 'Ask first' }] }]);
  });

  test('a blank step is not stored', async () => {
    const writer = await openWriter();
    await writer.journal.topics.save(buildForm(writer, 'Listening', '  '));
    expect(await listTopics(writer)).toMatchObject([{ steps: [] }]);
  });
});

describe('starting from a pattern', () => {
  const CHOICE = { catalogueId: 'boundaries', tag: 'after-hours' };

  test('an active topic is reused and linked to the pattern', async () => {
    const writer = await openWriter();
    const id = await writer.journal.topics.start({ catalogueId: 'boundaries' });
    expect(await writer.journal.topics.start(CHOICE)).toBe(id);
    expect(await listTopics(writer)).toMatchObject([{ id, tag: 'after-hours' }]);
  });

  test('an archived topic is not reused', async () => {
    const { topics } = (await openWriter()).journal;
    const id = await topics.start(CHOICE);
    await topics.setArchived(id, true);
    expect(await topics.start(CHOICE)).not.toBe(id);
  });
});

describe('suggested topics', () => {
  const PRIORITIES = { catalogueId: 'priorities', tag: 'overload', count: 4 };
  const NEXT_MOVE = { catalogueId: 'next-move', tag: 'learning', count: 7 };

  /** `overload` and `deadline-pressure` both map to the topic `priorities`. */
  async function openWriterWithPatterns() {
    const writer = await openWriter();
    for (let day = 1; day <= 7; day++) {
      const tagsAdded = ['learning', day > 3 ? 'overload' : 'deadline-pressure'];
      await writer.at(`01-0${day} 18:00`).checkIn({ tagsAdded });
    }
    return writer;
  }

  async function getSuggestions(writer) {
    const { patterns } = await writer.findings();
    return suggestTopics(patterns, await listTopics(writer), writer.today());
  }

  test('each topic is listed once, with negative patterns first', async () => {
    expect(await getSuggestions(await openWriterWithPatterns())).toEqual([PRIORITIES, NEXT_MOVE]);
  });

  test('an active topic is not suggested', async () => {
    const writer = await openWriterWithPatterns();
    await writer.journal.topics.start({ catalogueId: 'priorities' });
    expect(await getSuggestions(writer)).toEqual([NEXT_MOVE]);
  });

  test('a recently completed topic is not suggested', async () => {
    const writer = await openWriterWithPatterns();
    const id = await writer.journal.topics.start({ catalogueId: 'priorities' });
    for (const index of (await readTopic(writer, id)).steps.keys()) await markStep(writer, id, index);
    expect(await getSuggestions(writer)).toEqual([NEXT_MOVE]);
  });
});

describe('steps on Today', () => {
  async function openWriterWithCheckedStep() {
    const writer = await openWriter();
    await createTopic(writer, ['Older 1', 'Older 2']);
    await markStep(writer, await createTopic(writer.at('01-12 10:00'), ['Newer 1', 'Newer 2']), 0);
    return writer;
  }

  async function getStepTexts(writer) {
    return stepsForToday(await listTopics(writer), writer.today()).map(({ step }) => step.text);
  }

  test('a checked step is followed by a step of another topic', async () => {
    expect(await getStepTexts(await openWriterWithCheckedStep())).toEqual(['Newer 1', 'Older 1']);
  });

  test('a checked step is removed at midnight', async () => {
    const writer = await openWriterWithCheckedStep();
    expect(await getStepTexts(writer.at('01-13 00:00'))).toEqual(['Older 1']);
  });
});

describe('self-assessment history', () => {
  async function saveAttempt(writer, answer) {
    const { assessments } = writer.journal;
    const sheet = { ...assessments.newSheet(), answers: Array(15).fill(answer) };
    await assessments.save(sheet);
    return (await assessments.byId(sheet.id).read()).attempt;
  }

  test('an edited attempt keeps its date', async () => {
    const writer = await openWriter();
    const original = await saveAttempt(writer, 1);
    const { assessments } = writer.at('02-12 09:00').journal;
    await assessments.save({ id: original.id, answers: Array(15).fill(5) }, original);
    expect(await assessments.history.read()).toMatchObject([
      { attempt: { total: 75, takenAt: original.takenAt } },
    ]);
  });

  test('a deleted attempt is no longer the baseline of the next', async () => {
    const writer = await openWriter();
    await saveAttempt(writer, 1);
    const second = await saveAttempt(writer.at('02-12 09:00'), 2);
    await saveAttempt(writer.at('03-12 09:00'), 3);
    await writer.journal.assessments.remove(second.id);
    expect(await writer.journal.assessments.history.read()).toMatchObject([
      { attempt: { total: 45 }, previous: { total: 15 } },
      { attempt: { total: 15 }, previous: null },
    ]);
  });
});
