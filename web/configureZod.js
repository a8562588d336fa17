import { config } from "zod";

// Zod probes for eval when it builds a schema, which the CSP reports as a violation.
config({ jitless: true });
