/** Runs tasks in the order given, so that a slow one cannot land after the one that undoes it. */
export function oneAtATime(onFailure: (error: Error) => void) {
  let queue: Promise<unknown> = Promise.resolve();
  return (task: () => Promise<unknown>) => {
    queue = queue.then(task).catch(onFailure);
  };
}
