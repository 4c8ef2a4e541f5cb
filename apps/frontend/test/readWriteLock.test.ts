import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createReadWriteLock } from '../src/db/readWriteLock';

function createPendingTask() {
  let finish;
  const promise = new Promise((resolve) => (finish = resolve));
  return { run: () => promise, finish };
}

test('two shared tasks overlap', async () => {
  const lock = createReadWriteLock();
  void lock.runShared(createPendingTask().run);

  expect(await lock.runShared(async () => 'done')).toBe('done');
});

test.each([
  ['runShared', 'runExclusive'],
  ['runExclusive', 'runShared'],
  ['runExclusive', 'runExclusive'],
])('after %s, %s waits until the first task ends', async (firstMethod, secondMethod) => {
  const lock = createReadWriteLock();
  const firstTask = createPendingTask();
  const secondTask = vi.fn();
  void lock[firstMethod](firstTask.run);
  const secondResult = lock[secondMethod](secondTask);
  await setImmediate();
  expect(secondTask).not.toHaveBeenCalled();

  firstTask.finish();
  await secondResult;
  expect(secondTask).toHaveBeenCalledOnce();
});

test.each(['runShared', 'runExclusive'])('a task that rejects in %s releases the lock', async (method) => {
  const lock = createReadWriteLock();
  await expect(lock[method](() => Promise.reject(new Error('disk full')))).rejects.toThrow('disk full');

  expect(await lock.runExclusive(async () => 'done')).toBe('done');
});
