import { WHOLE_BEAN } from "@drumside/domain/orders/orderLines.js";
import { useState } from "react";
import { useController } from "react-hook-form";
import ChipRow from "../../../components/ChipRow.js";
import { spacing } from "../../../theme/index.js";

const USUAL_GRINDS = [
  WHOLE_BEAN,
  "Espresso",
  "Filter",
  "French press",
  "Moka pot",
  "Cold brew",
];

export default function GrindField({ name }) {
  const { field } = useController({ name });
  const grind = field.value ?? WHOLE_BEAN;
  // The initial grind leads, so it is in view. An imported one may be any text.
  const [grinds] = useState([...new Set([grind, ...USUAL_GRINDS])]);
  return (
    <ChipRow
      label="Grind"
      options={grinds.map((value) => ({ value, label: value }))}
      value={grind}
      inset={spacing.card}
      onChange={(value) => field.onChange(value === WHOLE_BEAN ? null : value)}
    />
  );
}
