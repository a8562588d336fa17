import {
  calculateLineTotal,
  lineSchema,
} from "@drumside/domain/orders/orderLines.js";
import {
  getProductLabel,
  isSoldLoose,
} from "@drumside/domain/products/product.js";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import NumberField from "../../../components/form/NumberField.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { colors, presets, spacing } from "../../../theme/index.js";
import CustomerPriceHint from "./CustomerPriceHint.js";
import GrindField from "./GrindField.js";
import LineOptions from "./LineOptions.js";
import QuantityStepper from "./QuantityStepper.js";

export default function LineEditor({ name, productId, onRemove }) {
  const { formatMoney } = useFormat();
  const { currency } = useRoastery();
  const product = useRecord("products", productId);
  const values = useWatch({ name });
  const { data: line } = lineSchema.safeParse(values);
  const isCharge = values?.mark === "deliveryCharge";
  const productLabel = product ? getProductLabel(product) : "Unknown product";
  return (
    <Card role="group" aria-label={productLabel} gap={spacing.small}>
      <Row>
        <Row isWrapping style={presets.fill}>
          <AppText variant="strong" style={styles.product}>
            {productLabel}
          </AppText>
          {line && (
            <AppText variant="cardTitle">
              {formatMoney(calculateLineTotal(line))}
            </AppText>
          )}
        </Row>
        <IconButton
          isFlat
          icon="trash-outline"
          label={`Remove ${productLabel}`}
          color={colors.danger}
          onPress={onRemove}
          style={styles.remove}
        />
      </Row>
      <Row align="flex-start" isWrapping>
        {!isCharge && (
          <NumberField
            name={`${name}.qty`}
            label="Quantity"
            inputMode="numeric"
            suffix={product && isSoldLoose(product) ? product.unit : ""}
            accessory={<QuantityStepper name={`${name}.qty`} />}
            style={styles.quantity}
          />
        )}
        <NumberField
          name={`${name}.unitPrice`}
          label={isCharge ? "Charge" : "Unit price"}
          hint={
            isCharge ? "Added to small orders. You can remove it." : undefined
          }
          suffix={currency}
          style={styles.price}
        />
      </Row>
      {product && values?.mark !== "sample" && (
        <CustomerPriceHint name={`${name}.unitPrice`} product={product} />
      )}
      {product?.isCoffee && <GrindField name={`${name}.grind`} />}
      {!isCharge && <LineOptions name={name} productId={productId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  product: { flexGrow: 1, flexBasis: "50%", minWidth: 0 },
  remove: { margin: -spacing.small, marginLeft: 0 },
  quantity: { flexGrow: 1, flexBasis: 168 },
  price: { flexGrow: 1, flexBasis: 128 },
});
