import { useFieldArray } from "react-hook-form";
import Button from "../../../components/Button.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useServices } from "../../../hooks/useServices.js";
import LineEditor from "./LineEditor.js";

export default function LineList() {
  const { createId } = useServices();
  const productPicker = useRecordPicker("products");
  const { fields, append, remove } = useFieldArray({
    name: "lines",
    keyName: "key",
  });

  async function addLine() {
    const product = await productPicker.pickItem();
    if (!product) return;
    append({
      id: createId(),
      productId: product.id,
      qty: 1,
      grind: null,
      unitPrice: product.unitPrice,
    });
  }

  return (
    <>
      {fields.map(({ key, productId }, index) => (
        <LineEditor
          key={key}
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
