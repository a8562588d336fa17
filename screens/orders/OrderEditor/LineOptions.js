import { getCurrentPrice } from "@drumside/domain/customers/customerPrices.js";
import { isEqualDecimal } from "@drumside/domain/values/decimal.js";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import Button from "../../../components/Button.js";
import NumberField from "../../../components/form/NumberField.js";
import Segments from "../../../components/Segments.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { statuses } from "../../../theme/index.js";

const REGULAR = "regular";

const MARK_OPTIONS = [
  { value: REGULAR, label: "Regular" },
  { value: "once", label: statuses.lineMark.once.label },
  { value: "sample", label: statuses.lineMark.sample.label },
];

/** The mark and the discount of the line `name`, hidden until it has either. */
export default function LineOptions({ name, productId }) {
  const engine = useEngine();
  const { currency } = useRoastery();
  const { getValues, setValue } = useFormContext();
  const mark = useWatch({ name: `${name}.mark` });
  const [isShown, setIsShown] = useState(
    () => Boolean(mark) || Number(getValues(`${name}.discountAmount`)) > 0,
  );
  const setField = (field, value) =>
    setValue(`${name}.${field}`, value, { shouldDirty: true });

  function chooseMark(choice) {
    const isFree = isEqualDecimal(getValues(`${name}.unitPrice`), 0);
    if (choice === "sample") {
      setField("unitPrice", "0.00");
      setField("discountAmount", null);
    } else if (mark === "sample" && isFree) {
      const pair = { customerId: getValues("customerId"), productId };
      setField("unitPrice", getCurrentPrice(engine.getRecords(), pair));
    }
    setField("mark", choice === REGULAR ? null : choice);
  }

  if (!isShown) {
    return (
      <Button
        isCompact
        label="Sample, discount and more"
        variant="text"
        onPress={() => setIsShown(true)}
      />
    );
  }
  return (
    <>
      <Segments
        canWrap
        label="Kind of line"
        options={MARK_OPTIONS}
        value={mark ?? REGULAR}
        onChange={chooseMark}
      />
      {mark !== "sample" && (
        <NumberField
          name={`${name}.discountAmount`}
          label="Discount"
          hint="An amount off the whole line"
          suffix={currency}
        />
      )}
    </>
  );
}
