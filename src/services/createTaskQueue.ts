export type EnqueueTask = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs tasks one at a time, in call order. A rejection reaches only its caller. */
export function createTaskQueue(): EnqueueTask {
  let previousTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
