/** Returns `enqueueTask(task)`, which runs async tasks one at a time and settles like `task`. */
export function createTaskQueue() {
  let queue = Promise.resolve();
  return function enqueueTask(task) {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  };
}
