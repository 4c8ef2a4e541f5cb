import { jsonBytes } from '@desktide/shared/rules/text';
import { BATCH_BYTES, RECORD_BYTES } from '@desktide/shared/schemas/limits';
import { syncReply } from '@desktide/shared/schemas/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withConnection } from '../src/core/database';
import { checkIn, checkIns, deleted, edited, pullPages, record } from './support/records';
import { sharedServer } from './support/servers';

const server = await sharedServer();

const large = () => record('sketch', { strokes: 'ệ'.repeat(40_000) });

test('a second device gets each change once, and a retried push changes nothing', async () => {
  const lan = await server.signIn();
  const [first, second] = [checkIn(), checkIn()];
  await lan.sync([first]);
  const { cursor, records } = syncReply.parse(await lan.sync());

  await lan.sync([first, second]);

  expect(records).toEqual([first]);
  expect(await lan.sync([], cursor)).toEqual({
    cursor: expect.any(String),
    hasMore: false,
    records: [second],
    rejected: [],
  });
});

test('in whatever order versions arrive the latest wins, the first wins a tie, and the sender is told', async () => {
  const lan = await server.signIn();
  let cursor: string | null = null;
  const stamp = fc.constantFrom(0, 1, 2, 3, Date.UTC(2200, 0));
  const version = fc.record({ at: stamp, note: fc.option(fc.string(), { freq: 3 }) });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(version, { minLength: 1, maxLength: 3 }), { maxLength: 4 }),
      async (pushes) => {
        const entry = checkIn();
        let winner = deleted(entry, -1);
        for (const push of pushes) {
          const versions = push.map(({ at, note }) =>
            note === null ? deleted(entry, at) : edited(entry, at, note),
          );
          winner = versions.reduce((best, next) => (next.updatedAt > best.updatedAt ? next : best), winner);
          const reply = await lan.sync(versions, cursor);
          cursor = reply.cursor;
          expect(reply.records).toEqual([winner]);
        }
      },
    ),
    { numRuns: 50 },
  );
});

test('a deleted entry leaves no text on the server', async () => {
  const lan = await server.signIn();
  const entry = checkIn();
  await lan.sync([entry]);
  await lan.sync([deleted(entry, 2000)]);

  const { rows } = await server.db.$client.query('select body is null as erased from records where id = $1', [
    entry.id,
  ]);
  expect(rows).toEqual([{ erased: true }]);
});

test('a slow push is not missed by a device that pulls while a faster one overtakes it', async () => {
  const lan = await server.signIn();
  const [held, fast] = [checkIn(), checkIn()];
  const slow = edited(held, 2000, 'slow');
  const start = await lan.sync([held]);
  const waiting = async () => {
    const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    return (await server.db.$client.query(query)).rowCount;
  };

  const { cursor } = await withConnection(server.databaseUrl, async (blocker) => {
    await blocker.query(`begin; select from records where id = '${held.id}' for update`);
    const pushes = [];
    for (const version of [slow, fast]) {
      pushes.push(lan.sync([version]));
      await expect.poll(waiting, { timeout: 20_000 }).toBe(pushes.length);
    }
    const meanwhile = await lan.sync([], start.cursor);
    await blocker.query('commit');
    await Promise.all(pushes);
    return meanwhile;
  });

  expect((await lan.sync([], cursor)).records).toEqual([slow, fast]);
});

test('bad records are rejected one by one, and the rest are stored', async () => {
  const lan = await server.signIn();
  const good = checkIn();
  const tooLarge = record('sketch', { strokes: 'x'.repeat(RECORD_BYTES) });
  const invalid = [
    checkIn({ mood: 6 }),
    checkIn({ note: 'x'.repeat(141) }),
    checkIn({ occurredOn: '2027-02-30' }),
    record('skill', { name: '\0', level: 1 }),
    ...[
      { id: 'seven' },
      { type: '' },
      { type: 5 },
      { updatedAt: 1.5 },
      { updatedAt: 1e30 },
      { body: [] },
      { body: 'text' },
      { body: undefined },
    ].map((fault) => ({ ...checkIn(), ...fault })),
  ];

  const reply = await lan.sync([...invalid, tooLarge, good]);

  expect(reply.records).toEqual([good]);
  expect(reply.rejected).toEqual([
    ...invalid.map(({ id }) => ({ id, code: 'invalid_record' })),
    { id: tooLarge.id, code: 'record_too_large' },
  ]);
});

test('pasted text with NUL or half an emoji is mended, and all else comes back as typed', async () => {
  const lan = await server.signIn();
  const pieces = fc.constantFrom(
    '\0',
    '\ud83c',
    '\udfaf',
    '🎯',
    '\\',
    'u0000',
    'ud83c',
    '"',
    "'",
    '\n',
    '\x01',
    'ệ',
  );
  const texts = fc.sample(fc.string({ unit: pieces }), 300);
  const mend = (text: string) => Buffer.from(text).toString().replaceAll('\0', '');

  const { records } = await lan.sync(texts.map((text) => record('sketch', { [text]: [text] })));

  expect(records.map(({ body }) => body)).toEqual(texts.map((text) => ({ [mend(text)]: [mend(text)] })));
});

test("a newer app's types and fields are kept whole", async () => {
  const lan = await server.signIn();
  const records = [
    checkIn({ weather: { rain: [true, 0.5, null] } }),
    record('constructor', { any: 'thing' }),
  ];
  await lan.sync(records);

  expect((await lan.sync()).records).toEqual(records);
});

test("knowing another user's record id or cursor neither reads nor changes their journal", async () => {
  const [lan, minh] = await Promise.all([server.signIn(), server.signIn()]);
  const [first, second] = [checkIn(), checkIn()];
  const { cursor } = await lan.sync();
  await lan.sync([first, second]);

  const sameIds = [edited(first, 1, 'older'), deleted(second, 9000)];
  expect((await minh.sync(sameIds, cursor)).records).toEqual(sameIds);
  expect((await lan.sync()).records).toEqual([first, second]);
});

test('a long journal comes in pages of 500, and a push is answered even while pages remain', async () => {
  const lan = await server.signIn();
  const batches = [checkIns(500), checkIns(500)];
  for (const batch of batches) await lan.sync(batch);
  expect(await pullPages(lan)).toEqual(batches);

  const entry = checkIn();
  expect(await lan.sync([entry])).toMatchObject({ hasMore: true, records: [...batches[0]!, entry] });
});

test('large records come in pages cut by bytes, and a small push never draws a huge reply', async () => {
  const lan = await server.signIn();
  const batches = Array.from({ length: 6 }, () => Array.from({ length: 8 }, large));
  for (const batch of batches) await lan.sync(batch);

  expect((await pullPages(lan)).map((page) => page.length)).toEqual([8, 8, 8, 8, 8, 8]);
  const { records } = await lan.sync(batches.flat().map((stored) => deleted(stored, 1)));
  expect(records).toHaveLength(42);
  expect(jsonBytes(records)).toBeLessThan(5 * BATCH_BYTES);
});

test('a cursor that this database never gave out starts the device afresh', async () => {
  const lan = await server.signIn();
  const entry = checkIn();
  const { cursor } = await lan.sync([entry]);

  for (const unknown of ['', 'nonsense', `${cursor}0`, `${cursor}${'9'.repeat(40)}`]) {
    expect(await lan.sync([], unknown)).toMatchObject({ reset: true, cursor, records: [entry] });
  }
});
