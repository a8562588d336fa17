import { completeRoast } from "@drumside/domain/production/completeRoast.js";
import { correctRoast } from "@drumside/domain/production/correctRoast.js";
import { getStartDate } from "@drumside/domain/production/roastTime.js";
import { useState } from "react";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useServices } from "../../../hooks/useServices.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";

const EMPTY_INPUTS = [{ lotId: null, kg: null }];

/** Corrects `batch`, or records `productionOrder` or else an unplanned roast. */
export function useRoastForm({
  productionOrder,
  batch,
  failedChange,
  onSaved,
}) {
  const { today } = useFormat();
  const [newId] = useState(useServices().createId);
  const startDate = getStartDate(productionOrder, useRoastery());
  const record = batch ?? productionOrder;

  function toFields(values) {
    // A load that a teammate has recorded can only be saved as another roast.
    return productionOrder?.state === "done"
      ? { ...values, id: newId }
      : values;
  }

  return useCommandForm({
    command: batch ? correctRoast : completeRoast,
    defaultValues: {
      id: record?.id ?? newId,
      productId: record?.productId ?? null,
      targetKg: productionOrder?.targetKg,
      inputs: record?.inputs.length > 0 ? record.inputs : EMPTY_INPUTS,
      roastedKg: batch?.roastedKg ?? productionOrder?.targetKg ?? null,
      roastDate: batch?.roastDate ?? startDate ?? today,
      note: null,
      correctedLotIds: [],
      ...failedChange?.payload,
    },
    toFields,
    failedChange,
    onSaved,
  });
}
