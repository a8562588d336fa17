import { groupBy } from "../values/collections.js";

const getSessionId = ({ date, cupper }) => `${date} ${cupper.toLowerCase()}`;

/** Groups `cuppings` by date and cupper, in their order, with the best sample first. */
export function groupSessions(cuppings) {
  return [...groupBy(cuppings, getSessionId)].map(([id, samples]) => ({
    id,
    date: samples[0].date,
    cupper: samples[0].cupper,
    samples: samples.sort((left, right) => right.score - left.score),
  }));
}
