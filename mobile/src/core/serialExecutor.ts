export type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time. A failure rejects only its own caller. */
export function createSerialExecutor(): SerialExecutor {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
