import { groupBy } from "../values/collections.js";

const getSessionId = ({ date, cupper }) => `${date} ${cupper.toLowerCase()}`;

const compareBestFirst = (left, right) => right.score - left.score;

/** Groups `cuppings` by date and cupper. Sessions keep the order of `cuppings`. */
export function groupSessions(cuppings) {
  return [...groupBy(cuppings, getSessionId)].map(([id, samples]) => ({
    id,
    date: samples[0].date,
    cupper: samples[0].cupper,
    samples: samples.sort(compareBestFirst),
  }));
}

/** The `cuppings` that are in the same session as `sample`. */
export function listSessionSamples(cuppings, sample) {
  const sessionId = getSessionId(sample);
  return cuppings
    .filter((cupping) => getSessionId(cupping) === sessionId)
    .sort(compareBestFirst);
}
