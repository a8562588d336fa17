import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { Semaphore } from "async-mutex";
import { z } from "zod";
import { runSimulationInWorker } from "./runSimulationInWorker.js";
import { Tally } from "./Tally.js";

const MAX_CHANGES_PER_SEED = 5000;
// A seed opens up to about 30 connections, and PostgreSQL allows 100 by default.
const DEFAULT_JOB_COUNT = Math.min(3, availableParallelism());
const MAX_PRINTED_VIOLATIONS = 3;

function readOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: "string", default: "1" },
      changes: { type: "string", default: "100000" },
      jobs: { type: "string", default: String(DEFAULT_JOB_COUNT) },
    },
  });
  const integerSchema = z.coerce.number().int().positive();
  const { data } = z.record(z.string(), integerSchema).safeParse({ ...values });
  if (!data) {
    throw new Error("--seed, --changes and --jobs must be positive integers");
  }
  return {
    firstSeed: data.seed,
    totalChangeCount: data.changes,
    jobCount: data.jobs,
  };
}

const formatTally = (tally) =>
  [...tally].map(([name, count]) => `${count} ${name}`).join(", ");

function printViolations(seed, violations) {
  for (const [name, messages] of Object.entries(violations)) {
    for (const message of messages.slice(0, MAX_PRINTED_VIOLATIONS)) {
      console.error(`Seed ${seed} FAILED, ${name}: ${message}`);
    }
  }
}

const { firstSeed, totalChangeCount, jobCount } = readOptions();
const seedCount = Math.ceil(totalChangeCount / MAX_CHANGES_PER_SEED);
const changeCount = Math.ceil(totalChangeCount / seedCount);
const totals = {
  Faults: new Tally(),
  Applied: new Tally(),
  Changes: new Tally(),
  Result: new Tally(),
};

async function runSeed(seed) {
  const result = await runSimulationInWorker({ seed, changeCount });
  console.log(`Seed ${seed}: ${result.savedCount} changes`);
  printViolations(seed, result.violations);
  totals.Faults.merge(result.faultCounts);
  totals.Applied.merge(result.appliedCounts);
  totals.Changes.merge([["saved", result.savedCount], ...result.outcomeCounts]);
  for (const [name, messages] of Object.entries(result.violations)) {
    totals.Result.increment(name, messages.length);
    if (messages.length > 0) process.exitCode = 1;
  }
}

const semaphore = new Semaphore(jobCount);
await Promise.all(
  Array.from({ length: seedCount }, (_, index) =>
    // The other seeds run on, so that each stops its servers and drops its database.
    semaphore
      .runExclusive(() => runSeed(firstSeed + index))
      .catch((error) => {
        console.error(error);
        totals.Result.increment("seeds aborted");
        process.exitCode = 1;
      }),
  ),
);

console.log(`Duration: ${Math.round(process.uptime())} s`);
for (const [title, tally] of Object.entries(totals)) {
  console.log(`${title}: ${formatTally(tally)}`);
}
