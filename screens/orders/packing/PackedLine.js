import { getSubstitutePrice } from "@drumside/domain/orders/packLine.js";
import {
  formatQuantity,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import Column from "../../../components/Column.js";
import FieldFrame from "../../../components/form/FieldFrame.js";
import NumberField from "../../../components/form/NumberField.js";
import Row from "../../../components/Row.js";
import Segments from "../../../components/Segments.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { spacing } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import QuantityStepper from "../OrderEditor/QuantityStepper.js";

const REMAINDER_OPTIONS = [
  { value: "follow", label: "Send later" },
  { value: "drop", label: "Drop" },
  { value: "substitute", label: "Swap" },
];

function SubstituteFields({ name, productId, missingQty }) {
  const { currency } = useRoastery();
  const product = useRecord("products", productId);
  return (
    <>
      <AppText variant="strong">Instead: {getProductLabel(product)}</AppText>
      <Row align="flex-start">
        <NumberField
          name={`${name}.qty`}
          label="Quantity"
          inputMode="numeric"
          placeholder={String(missingQty)}
          style={styles.half}
        />
        <NumberField
          name={`${name}.unitPrice`}
          label="Unit price"
          suffix={currency}
          style={styles.half}
        />
      </Row>
    </>
  );
}

function RemainderFields({ name, order, line, missingQty }) {
  const engine = useEngine();
  const { setValue } = useFormContext();
  const { remainder, substitute } = useWatch({ name });
  const product = useRecord("products", line.productId);
  const chargeProductId = useRoastery().deliveryCharge?.productId;
  const productPicker = useRecordPicker("products", {
    title: "Send instead",
    isEligible: ({ id }) => id !== line.productId && id !== chargeProductId,
  });
  const setField = (field, value) =>
    setValue(`${name}.${field}`, value, { shouldDirty: true });

  async function chooseRemainder(choice) {
    if (choice !== "substitute") {
      setField("remainder", choice);
      setField("substitute", null);
      return;
    }
    const productId = (await productPicker.pickItem())?.id;
    if (!productId) return;
    const records = engine.getRecords();
    const unitPrice = getSubstitutePrice(records, order, line, productId);
    setField("substitute", { productId, qty: null, unitPrice });
  }

  const label = `${formatQuantity(missingQty, product)} short`;
  return (
    <>
      <FieldFrame label={label}>
        <Segments
          label={label}
          options={REMAINDER_OPTIONS}
          value={substitute ? "substitute" : remainder}
          onChange={chooseRemainder}
        />
      </FieldFrame>
      {substitute && (
        <SubstituteFields
          name={`${name}.substitute`}
          productId={substitute.productId}
          missingQty={missingQty}
        />
      )}
    </>
  );
}

/** The packed quantity of one ordered `line`, and what happens to any rest. */
export default function PackedLine({ name, order, line }) {
  const product = useRecord("products", line.productId);
  const productLabel = getProductLabel(product);
  const missingQty = line.qty - (useWatch({ name: `${name}.qty` }) ?? line.qty);
  return (
    <Column role="group" aria-label={productLabel} gap={spacing.small}>
      <Row isWrapping>
        <View style={styles.product}>
          <AppText variant="strong">{productLabel}</AppText>
          <AppText variant="secondary">
            {joinDetails(
              `${formatQuantity(line.qty, product)} ordered`,
              line.grind,
            )}
          </AppText>
        </View>
        <NumberField
          name={`${name}.qty`}
          label="Packed"
          inputMode="numeric"
          accessory={
            <QuantityStepper name={`${name}.qty`} min={0} max={line.qty} />
          }
          style={styles.quantity}
        />
      </Row>
      {missingQty > 0 && (
        <RemainderFields
          name={name}
          order={order}
          line={line}
          missingQty={missingQty}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  product: { flexGrow: 1, flexBasis: 110 },
  quantity: { width: 156 },
  half: { flex: 1 },
});
