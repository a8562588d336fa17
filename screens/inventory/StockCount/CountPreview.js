import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { joinDetails } from "../../../utils/joinDetails.js";

/** `comparison` is that of `compareCount`, once the form has a weight. */
export default function CountPreview({ lot, comparison }) {
  const { formatWeight } = useFormat();
  if (!comparison) {
    return <Notice message={`On the books ${formatWeight(lot.onHandKg)}`} />;
  }
  const { entry, expectedKg, endKg } = comparison;
  return (
    <Notice
      tone={endKg.lt(0) ? "amber" : "violet"}
      message={joinDetails(
        `On the books ${formatWeight(expectedKg)}`,
        `Counted ${formatWeight(entry.countedKg)}`,
        !endKg.eq(entry.countedKg) &&
          `Stock changed since, so it ends at ${formatWeight(endKg)}`,
      )}
    />
  );
}
