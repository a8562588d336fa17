import { sumDecimals } from "../values/decimal.js";

/** The mean score of the latest day among one lot's `cuppings`, or null. */
export function getHeadlineScore(cuppings) {
  const active = cuppings.filter((cupping) => !cupping.isArchived);
  if (active.length === 0) return null;
  const latestDate = active.reduce(
    (latest, { date }) => (date > latest ? date : latest),
    "",
  );
  const scores = active
    .filter(({ date }) => date === latestDate)
    .map(({ score }) => score);
  return sumDecimals(scores).div(scores.length).toFixed(2);
}
