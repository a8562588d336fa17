import { compareCosts } from "@drumside/domain/costing/compareCosts.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import DetailList from "../../../components/DetailList.js";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";

function formatChange([before, after], formatValue) {
  const texts = [before, after].map((value) =>
    value === null ? "None" : formatValue(value),
  );
  return [...new Set(texts)].join(" → ");
}

export default function CorrectionPreview({ lot, predictedLot }) {
  const format = useFormat();
  const roastery = useRoastery();
  const { costPerKg, value, from } = compareCosts(lot, predictedLot ?? lot);
  const weights = [lot.onHandKg, (predictedLot ?? lot).onHandKg];
  const start = from
    ? `from ${format.formatCalendarDate(getZonedDate(from, roastery))} on`
    : `since ${lot.code} arrived`;
  return (
    <>
      <DetailList
        details={{
          "On hand": formatChange(weights, format.formatWeight),
          "Cost today": formatChange(costPerKg, format.formatPricePerWeight),
          "Stock value": formatChange(value, format.formatMoney),
        }}
      />
      {from !== undefined && (
        <Notice
          tone="amber"
          message={`This changes stock values, the cost of roasts and margins ${start}, in past reports too.`}
        />
      )}
    </>
  );
}
