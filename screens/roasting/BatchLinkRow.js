import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import ListRow from "../../components/ListRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { useCoffeeLabel } from "./useCoffeeLabel.js";
import { useOpenRecord } from "./useOpenRecord.js";

/** `mode` and `customerId` are params of the batch's screen. */
export default function BatchLinkRow({
  batch,
  kg,
  mode = "edit",
  customerId,
  children,
}) {
  const { formatDate, formatWeight } = useFormat();
  const productLabel = useCoffeeLabel(batch.productId);
  const openBatch = useOpenRecord("roastedStock", batch, { mode, customerId });
  return (
    <ListRow
      title={getBatchTitle(batch)}
      subtitle={joinDetails(productLabel, formatDate(batch.roastDate))}
      value={kg && formatWeight(kg)}
      onPress={openBatch}
    >
      {children}
    </ListRow>
  );
}
