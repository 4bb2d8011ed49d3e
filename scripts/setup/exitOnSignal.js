// Exiting, unlike dying of the signal, lets a run end the database processes that it started.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(130));
