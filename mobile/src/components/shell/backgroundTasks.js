const files = require.context('../../background', false, /^\.\/\w+\.js$/);

/** Every component in `background/`. Each is mounted for as long as a member is signed in. */
export const backgroundTasks = files.keys().map((name) => ({ name, Task: files(name).default }));
