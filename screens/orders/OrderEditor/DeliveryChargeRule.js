import {
  findDeliveryCharge,
  isDeliveryCharge,
} from "@drumside/domain/orders/deliveryCharge.js";
import { linesSchema } from "@drumside/domain/orders/orderLines.js";
import { useEffect, useEffectEvent, useRef } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useServices } from "../../../hooks/useServices.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";

/**
 * Adds or removes the charge when the form's lines cross the roastery's minimum.
 * Between crossings it does nothing, so a charge that the user removed stays away.
 */
export default function DeliveryChargeRule({ append, remove }) {
  const engine = useEngine();
  const roastery = useRoastery();
  const { createId } = useServices();
  const { getValues } = useFormContext();
  const watchedValues = useWatch({ name: ["customerId", "lines"] });
  const wasDueRef = useRef(undefined);

  const applyRule = useEffectEvent(() => {
    const { customerId, lines: typedLines } = getValues();
    const { data: lines } = linesSchema.safeParse(typedLines);
    if (!lines) return;
    const records = engine.getRecords();
    const charge = findDeliveryCharge(records, roastery, { customerId, lines });
    const hasCrossed = wasDueRef.current === !charge;
    wasDueRef.current = Boolean(charge);
    if (!hasCrossed) return;
    const index = lines.findIndex(isDeliveryCharge);
    if (charge && index < 0) {
      append({ ...charge, id: createId() }, { shouldFocus: false });
    } else if (!charge && index >= 0) remove(index);
  });

  useEffect(() => {
    applyRule();
  }, [watchedValues]);

  return null;
}
