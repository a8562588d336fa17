import { listTimesAroundCounts } from "@drumside/domain/production/sameDayCounts.js";
import SegmentField from "../../../components/form/SegmentField.js";
import { useFormat } from "../../../hooks/useFormat.js";

// Lots that were counted closer together than this belong to one count.
const MIN_COUNT_GAP_MS = 15 * 60_000;

function listOptions(counts, { formatTimestamp }) {
  return listTimesAroundCounts(counts).flatMap((value, index) => {
    const start = counts[index - 1]?.at;
    const end = counts[index]?.at;
    if (!start) return { value, label: "Before the count" };
    if (!end) return { value, label: "After the count" };
    if (Date.parse(end) - Date.parse(start) < MIN_COUNT_GAP_MS) return [];
    return {
      value,
      label: `${formatTimestamp(start)} to ${formatTimestamp(end)}`,
    };
  });
}

/** `timing` is the result of `getRoastTiming`. */
export default function RoastTimeField({ timing: { counts, choice } }) {
  const format = useFormat();
  const sentences = counts.map(
    ({ lot, at }) =>
      `${lot.code} was counted at ${format.formatTimestamp(at)}.`,
  );
  return (
    <SegmentField
      name="roastedAt"
      label="When was the green taken?"
      hint={sentences.join("\n")}
      options={listOptions(counts, format)}
      fallbackValue={choice}
      canWrap
    />
  );
}
