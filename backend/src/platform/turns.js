/** Builds `inTurn(key, task)`, which runs the tasks of one key one after another in this process. */
export function createTurns() {
  const lastTasks = new Map();
  return function inTurn(key, task) {
    const run = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
    const forget = () => lastTasks.get(key) === run && lastTasks.delete(key);
    lastTasks.set(key, run);
    run.then(forget, forget);
    return run;
  };
}
