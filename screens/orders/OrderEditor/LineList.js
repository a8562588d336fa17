import { findCustomerPrice } from "@drumside/domain/customers/customerPrices.js";
import { isDeliveryCharge } from "@drumside/domain/orders/deliveryCharge.js";
import {
  formatProductPrice,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import { useFieldArray, useWatch } from "react-hook-form";
import Button from "../../../components/Button.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useServices } from "../../../hooks/useServices.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { statuses } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import DeliveryChargeRule from "./DeliveryChargeRule.js";
import LineEditor from "./LineEditor.js";

export default function LineList({ canChargeDelivery = true }) {
  const { createId } = useServices();
  const engine = useEngine();
  const format = useFormat();
  const customerId = useWatch({ name: "customerId" });
  const findPrice = ({ id: productId }) =>
    findCustomerPrice(engine.getRecords(), { customerId, productId });

  function describeItem(product) {
    const price = findPrice(product);
    const { unitPrice } = price ?? product;
    return {
      title: getProductLabel(product),
      subtitle: joinDetails(
        product.sku,
        price && statuses.record.customerPrice.label,
      ),
      value: formatProductPrice({ ...product, unitPrice }, format),
    };
  }

  const productPicker = useRecordPicker("products", { describeItem });
  const { fields, append, insert, remove } = useFieldArray({
    name: "lines",
    keyName: "key",
  });
  const { deliveryCharge } = useRoastery();

  async function addLine() {
    const product = await productPicker.pickItem();
    if (!product) return;
    const chargeIndex = fields.findIndex(isDeliveryCharge);
    insert(chargeIndex < 0 ? fields.length : chargeIndex, {
      id: createId(),
      productId: product.id,
      qty: 1,
      grind: null,
      mark: null,
      discountAmount: null,
      unitPrice: (findPrice(product) ?? product).unitPrice,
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
      {deliveryCharge && canChargeDelivery && (
        <DeliveryChargeRule append={append} remove={remove} />
      )}
      <Button
        label="Add a line"
        icon="add"
        variant="secondary"
        onPress={addLine}
      />
    </>
  );
}
