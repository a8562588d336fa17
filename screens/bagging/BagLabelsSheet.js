import BagLabelPaperSheet from "./BagLabelPaperSheet.js";

/** Prints labels for the `{batchId, productId, grind, qty}` of `bags`. */
export default function BagLabelsSheet({ bags, onClose }) {
  return (
    <BagLabelPaperSheet
      bags={[bags]}
      toBags={({ copyCount }) => [{ ...bags, qty: copyCount }]}
      countLabel="Labels"
      defaultCount={bags.qty}
      onClose={onClose}
    />
  );
}
