/** Returns `enqueueTask(task)`, which runs async tasks one at a time, in order, and settles as `task` does. */
export function createTaskQueue() {
  let lastTask = Promise.resolve()
  return function enqueueTask(task) {
    const runTask = () => task()
    lastTask = lastTask.then(runTask, runTask)
    return lastTask
  }
}
