// Zod probes for eval when it builds a schema, which the CSP reports as a violation.
// It documents this global for setting options before it loads, and start does not load it.
globalThis.__zod_globalConfig = { jitless: true };
