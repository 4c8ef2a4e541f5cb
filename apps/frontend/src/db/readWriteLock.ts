/** Runs tasks in the order of their calls. Consecutive shared tasks overlap; an exclusive task runs alone. */
export interface ReadWriteLock {
  runShared<T>(task: () => Promise<T>): Promise<T>;
  runExclusive<T>(task: () => Promise<T>): Promise<T>;
}

async function waitUntilSettled(...promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
}

export function createReadWriteLock(): ReadWriteLock {
  let exclusiveTasksSettled = Promise.resolve();
  let allTasksSettled = Promise.resolve();
  return {
    runShared(task) {
      const result = exclusiveTasksSettled.then(task);
      allTasksSettled = waitUntilSettled(allTasksSettled, result);
      return result;
    },
    runExclusive(task) {
      const result = allTasksSettled.then(task);
      allTasksSettled = waitUntilSettled(result);
      exclusiveTasksSettled = allTasksSettled;
      return result;
    },
  };
}
