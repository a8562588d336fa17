import { isSoldLoose } from "@drumside/domain/products/product.js";
import NumberField from "../../../components/form/NumberField.js";
import QuantityStepper from "./QuantityStepper.js";

export default function QuantityField({ name, label, product, style }) {
  return (
    <NumberField
      name={name}
      label={label}
      inputMode="numeric"
      suffix={product && isSoldLoose(product) ? product.unit : ""}
      accessory={<QuantityStepper name={name} />}
      style={style}
    />
  );
}
