/** Returns a function that starts each task after the previous one has settled. */
export function createSerialRunner() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return function runSerially<Result>(task: () => Promise<Result>) {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
