import NumberField from "../../../components/form/NumberField.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";

export default function FreightField() {
  const { currency } = useRoastery();
  return (
    <NumberField
      name="freight"
      label="Freight for the delivery"
      suffix={currency}
      placeholder="Optional"
    />
  );
}
