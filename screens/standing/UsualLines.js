import {
  getProductLabel,
  isSoldLoose,
} from "@drumside/domain/products/product.js";
import { useFieldArray } from "react-hook-form";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import NumberField from "../../components/form/NumberField.js";
import IconButton from "../../components/IconButton.js";
import RecordPills from "../../components/RecordPills.js";
import Row from "../../components/Row.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { useRecord } from "../../hooks/useRecords.js";
import { colors, presets, spacing } from "../../theme/index.js";
import GrindField from "../orders/OrderEditor/GrindField.js";
import QuantityStepper from "../orders/OrderEditor/QuantityStepper.js";

function UsualLine({ name, productId, onRemove }) {
  const product = useRecord("products", productId);
  const productLabel = product ? getProductLabel(product) : "Unknown product";
  return (
    <Card role="group" aria-label={productLabel} gap={spacing.small}>
      <Row>
        <AppText variant="strong" style={presets.fill}>
          {productLabel}
        </AppText>
        <IconButton
          isFlat
          icon="trash-outline"
          label={`Remove ${productLabel}`}
          color={colors.danger}
          onPress={onRemove}
        />
      </Row>
      {product && <RecordPills record={product} />}
      <NumberField
        name={`${name}.qty`}
        label="Usual quantity"
        inputMode="numeric"
        suffix={product && isSoldLoose(product) ? product.unit : ""}
        accessory={<QuantityStepper name={`${name}.qty`} />}
      />
      {product?.isCoffee && <GrindField name={`${name}.grind`} />}
    </Card>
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
