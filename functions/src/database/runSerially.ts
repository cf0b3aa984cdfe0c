const lastTaskByKey = new Map<string, Promise<unknown>>();

/** Starts `runTask` after this process's earlier tasks with the same `key` have settled. */
export async function runSerially<Result>(
  key: string,
  runTask: () => Promise<Result>,
): Promise<Result> {
  const previousTask = lastTaskByKey.get(key) ?? Promise.resolve();
  const task = previousTask.then(runTask, runTask);
  lastTaskByKey.set(key, task);
  try {
    return await task;
  } finally {
    if (lastTaskByKey.get(key) === task) {
      lastTaskByKey.delete(key);
    }
  }
}
