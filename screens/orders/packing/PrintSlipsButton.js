import PrintButton from "../../../components/PrintButton.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

export default function PrintSlipsButton({ orders, ...buttonProps }) {
  const engine = useEngine();

  async function outputSlips(outputFile) {
    // The server prints the roast dates, so it must have the latest swipes.
    await engine.synchronize();
    await outputFile((api) =>
      api.fetchPackingSlips(orders.map(({ id }) => id)),
    );
  }

  return <PrintButton isCompact onPress={outputSlips} {...buttonProps} />;
}
