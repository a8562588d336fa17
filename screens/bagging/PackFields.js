import { getPackLabel } from "@drumside/domain/bagging/packs.js";
import FieldFrame from "../../components/form/FieldFrame.js";
import SegmentField from "../../components/form/SegmentField.js";
import GrindField from "../orders/OrderEditor/GrindField.js";

/** The form's `productId`, which is one of `packs`, and its `grind`. */
export default function PackFields({ packs }) {
  const sizes = packs.map(getPackLabel);
  const isSizeShared = (size) => sizes.indexOf(size) < sizes.lastIndexOf(size);
  const options = packs.map(({ id, sku }, index) => ({
    value: id,
    label: isSizeShared(sizes[index])
      ? `${sizes[index]}, ${sku}`
      : sizes[index],
  }));
  return (
    <>
      <SegmentField
        name="productId"
        label="Pack size"
        options={options}
        canWrap
      />
      <FieldFrame label="Grind">
        <GrindField name="grind" />
      </FieldFrame>
    </>
  );
}
