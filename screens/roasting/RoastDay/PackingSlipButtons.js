import { formatCount } from "@drumside/domain/values/formatCount.js";
import Row from "../../../components/Row.js";
import { presets } from "../../../theme/index.js";
import PrintSlipsButton from "../../orders/packing/PrintSlipsButton.js";
import { usePackingOrders } from "./usePackingOrders.js";

export default function PackingSlipButtons({ dueBy }) {
  const { unpackedOrders, packedOrders } = usePackingOrders(dueBy);
  const allOrders = [...unpackedOrders, ...packedOrders];
  if (allOrders.length === 0) return null;
  return (
    <Row gap={10} isWrapping>
      <PrintSlipsButton
        orders={allOrders}
        label={`Print ${formatCount(allOrders.length, "slip")}`}
        shareLabel="Share the slips"
        style={presets.grow}
      />
      {packedOrders.length > 0 && unpackedOrders.length > 0 && (
        <PrintSlipsButton
          orders={packedOrders}
          label={`Print ${packedOrders.length} packed`}
          shareLabel="Share the packed orders' slips"
          variant="secondary"
          style={presets.grow}
        />
      )}
    </Row>
  );
}
