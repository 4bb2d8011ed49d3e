/** Runs `start(onStop)`. What it registers is undone in reverse order, on failure or by `stop()`. */
export async function withCleanups(start) {
  const cleanups = [];
  const stop = async () => {
    while (cleanups.length > 0) await cleanups.pop()();
  };
  try {
    return { ...(await start((cleanup) => cleanups.push(cleanup))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
