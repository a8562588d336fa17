import Notice from "../../components/Notice.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";

export default function UntracedNotice({ productId, kg }) {
  const { formatWeight } = useFormat();
  const product = useRecord("products", productId);
  return (
    <Notice
      tone="amber"
      message={`${formatWeight(kg)} of ${product?.name} is untraced: the shelf was short at packing. Recording a roast of that day or earlier settles it.`}
    />
  );
}
