// Zod probes for `eval`, which the page's content security policy reports as a violation. This is
// its documented way to take `z.config` before it loads, so the first page need not import it.
globalThis.__zod_globalConfig = { jitless: true };
