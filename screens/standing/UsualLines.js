import { useFieldArray } from "react-hook-form";
import Button from "../../components/Button.js";
import RecordPills from "../../components/RecordPills.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { useRecord } from "../../hooks/useRecords.js";
import GrindField from "../orders/OrderEditor/GrindField.js";
import LineCard from "../orders/OrderEditor/LineCard.js";
import QuantityField from "../orders/OrderEditor/QuantityField.js";

function UsualLine({ name, productId, onRemove }) {
  const product = useRecord("products", productId);
  return (
    <LineCard product={product} onRemove={onRemove}>
      {product && <RecordPills record={product} />}
      <QuantityField
        name={`${name}.qty`}
        label="Usual quantity"
        product={product}
      />
      {product?.isCoffee && <GrindField name={`${name}.grind`} />}
    </LineCard>
  );
}

export default function UsualLines() {
  const productPicker = useRecordPicker("products");
  const { fields, append, remove } = useFieldArray({ name: "lines" });

  async function addLine() {
    const product = await productPicker.pickItem();
    if (product) append({ productId: product.id, qty: 1, grind: null });
  }

  return (
    <>
      {fields.map(({ id, productId }, index) => (
        <UsualLine
          key={id}
          name={`lines.${index}`}
          productId={productId}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        label="Add a line"
        icon="add"
        variant="secondary"
        onPress={addLine}
      />
    </>
  );
}
