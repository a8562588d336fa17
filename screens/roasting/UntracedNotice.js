import Notice from "../../components/Notice.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";

export default function UntracedNotice({ productId, kg, isAccepted }) {
  const { formatWeight } = useFormat();
  const product = useRecord("products", productId);
  const subject = `${formatWeight(kg)} of ${product?.name} is untraced`;
  return isAccepted ? (
    <Notice tone="slate" message={`${subject}, and accepted as that.`} />
  ) : (
    <Notice
      tone="amber"
      message={`${subject}: the shelf was short at packing.`}
    />
  );
}
