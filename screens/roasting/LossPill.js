import { isLossUnusual } from "@drumside/domain/roasting/roastLoss.js";
import { calculateLossPct } from "@drumside/domain/shelf/batch.js";
import Pill from "../../components/Pill.js";
import { useFormat } from "../../hooks/useFormat.js";
import { statuses } from "../../theme/index.js";

/** `roast` is `{greenKg, roastedKg, expectedLossPct}`. */
export default function LossPill({ roast }) {
  const { formatNumber } = useFormat();
  const loss = `${formatNumber(calculateLossPct(roast))}% loss`;
  const label = roast.expectedLossPct
    ? `${loss}, ${formatNumber(roast.expectedLossPct)}% expected`
    : loss;
  return (
    <Pill
      {...statuses.loss[isLossUnusual(roast) ? "unusual" : "usual"]}
      label={label}
    />
  );
}
