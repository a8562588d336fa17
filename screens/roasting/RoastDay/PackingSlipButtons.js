import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useDownload } from "../../../hooks/useDownload.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { presets } from "../../../theme/index.js";
import { usePackingOrders } from "./usePackingOrders.js";

export default function PackingSlipButtons({ dueBy }) {
  const engine = useEngine();
  const downloadFile = useDownload();
  const { unpackedOrders, packedOrders } = usePackingOrders(dueBy);
  const allOrders = [...unpackedOrders, ...packedOrders];

  async function downloadSlips(orders) {
    // The server prints the roast dates, so it must have the latest swipes.
    await engine.synchronize();
    await downloadFile((api) =>
      api.fetchPackingSlips(orders.map(({ id }) => id)),
    );
  }

  if (allOrders.length === 0) return null;
  return (
    <Row gap={10} isWrapping>
      <Button
        label={`Print ${formatCount(allOrders.length, "slip")}`}
        isCompact
        onPress={() => downloadSlips(allOrders)}
        style={presets.grow}
      />
      {packedOrders.length > 0 && unpackedOrders.length > 0 && (
        <Button
          label={`Print ${packedOrders.length} packed`}
          variant="secondary"
          isCompact
          onPress={() => downloadSlips(packedOrders)}
          style={presets.grow}
        />
      )}
    </Row>
  );
}
