import { describeBags } from "@drumside/domain/bagging/packs.js";
import { getLooseKg } from "@drumside/domain/shelf/bags.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import AppText from "../../components/AppText.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { joinDetails } from "../../utils/joinDetails.js";

function BagSummaryText({ onHandKg, bags }) {
  const records = useRecordSet();
  const { formatWeight } = useFormat();
  const looseKg = getLooseKg({ onHandKg, bags });
  return (
    <AppText>
      {joinDetails(
        ...bags.map((item) => describeBags(records, item)),
        isPositive(looseKg) && `${formatWeight(looseKg)}\u00a0loose`,
      )}
    </AppText>
  );
}

/** Such as "40 × 250 g · 2 kg loose", for `kg` that includes `bags`. Absent without any. */
export default function BagSummary({ kg, bags }) {
  return bags.length > 0 && <BagSummaryText onHandKg={kg} bags={bags} />;
}
