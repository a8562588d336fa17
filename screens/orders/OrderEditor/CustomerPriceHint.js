import { findCustomerPrice } from "@drumside/domain/customers/customerPrices.js";
import { isEqualDecimal } from "@drumside/domain/values/decimal.js";
import { useFormContext, useWatch } from "react-hook-form";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Pill from "../../../components/Pill.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useWorkspace } from "../../../hooks/useWorkspace.js";
import { statuses } from "../../../theme/index.js";

/** Marks the price field `name` if it holds the customer's price, or offers that price. */
export default function CustomerPriceHint({ name, product }) {
  const { formatMoney } = useFormat();
  const { setValue } = useFormContext();
  const [customerId, unitPrice] = useWatch({ name: ["customerId", name] });
  const price = useWorkspace(({ records }) =>
    findCustomerPrice(records, { customerId, productId: product.id }),
  );
  if (!price) return null;
  if (isEqualDecimal(unitPrice, price.unitPrice)) {
    return (
      <Row isWrapping>
        <Pill {...statuses.record.customerPrice} />
        <AppText variant="secondary">
          List price {formatMoney(product.unitPrice)}
        </AppText>
      </Row>
    );
  }
  return (
    <Button
      label={`Use their price, ${formatMoney(price.unitPrice)}`}
      icon={statuses.record.customerPrice.icon}
      variant="secondary"
      isCompact
      onPress={() =>
        setValue(name, price.unitPrice, {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );
}
