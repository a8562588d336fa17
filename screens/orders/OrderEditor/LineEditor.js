import {
  calculateLineTotal,
  lineSchema,
} from "@drumside/domain/orders/orderLines.js";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import NumberField from "../../../components/form/NumberField.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import CustomerPriceHint from "./CustomerPriceHint.js";
import GrindField from "./GrindField.js";
import LineCard from "./LineCard.js";
import LineOptions from "./LineOptions.js";
import QuantityField from "./QuantityField.js";

export default function LineEditor({ name, productId, onRemove }) {
  const { formatMoney } = useFormat();
  const { currency } = useRoastery();
  const product = useRecord("products", productId);
  const values = useWatch({ name });
  const { data: line } = lineSchema.safeParse(values);
  const isCharge = values?.mark === "deliveryCharge";
  return (
    <LineCard
      product={product}
      totalText={line && formatMoney(calculateLineTotal(line))}
      onRemove={onRemove}
    >
      <Row align="flex-start" isWrapping>
        {!isCharge && (
          <QuantityField
            name={`${name}.qty`}
            label="Quantity"
            product={product}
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
    </LineCard>
  );
}

const styles = StyleSheet.create({
  quantity: { flexGrow: 1, flexBasis: 168 },
  price: { flexGrow: 1, flexBasis: 128 },
});
