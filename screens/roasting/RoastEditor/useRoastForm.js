import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { completeRoast } from "@drumside/domain/production/completeRoast.js";
import { correctRoast } from "@drumside/domain/production/correctRoast.js";
import { getStartDate } from "@drumside/domain/production/roastTime.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useServices } from "../../../hooks/useServices.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { pickChangedFields } from "../../../utils/pickChangedFields.js";
import { getRoastTiming } from "./getRoastTiming.js";

const EMPTY_INPUTS = [{ lotId: null, kg: null }];

/** Corrects `batch`, or records `productionOrder` or else an unplanned roast. */
export function useRoastForm({
  productionOrder,
  batch,
  failedChange,
  onSaved,
}) {
  const { today } = useFormat();
  const roastery = useRoastery();
  const records = useRecordSet();
  const engine = useEngine();
  const [newId] = useState(useServices().createId);
  const [openedBatch] = useState({ ...batch, ...failedChange?.payload });
  const startDate = getStartDate(productionOrder, roastery);
  const record = batch ?? productionOrder;
  // A load that a teammate has recorded can only be saved as another roast.
  const isAnotherRoast = productionOrder?.state === "done";

  function getTiming(values) {
    const at = engine.getServerTime();
    return getRoastTiming(values, {
      productionOrder: isAnotherRoast ? undefined : productionOrder,
      batch,
      records,
      roastery,
      at,
    });
  }

  function toFields(values) {
    const { choice, isUndecided, roastedAt } = getTiming(values);
    if (isUndecided) {
      throw new Refusal(
        "invalid_input",
        "Say whether the green was taken before or after the count",
      );
    }
    const fields = { ...values, roastedAt: choice ? roastedAt : undefined };
    if (batch) {
      return { ...pickChangedFields(openedBatch, fields), id: batch.id };
    }
    return isAnotherRoast ? { ...fields, id: newId } : fields;
  }

  const form = useCommandForm({
    command: batch ? correctRoast : completeRoast,
    defaultValues: {
      id: record?.id ?? newId,
      productId: record?.productId ?? null,
      targetKg: productionOrder?.targetKg,
      inputs: record?.inputs.length > 0 ? record.inputs : EMPTY_INPUTS,
      roastedKg: batch?.roastedKg ?? productionOrder?.targetKg ?? null,
      roastDate: batch?.roastDate ?? startDate ?? today,
      roastedAt: null,
      note: null,
      correctedLotIds: [],
      ...failedChange?.payload,
    },
    toFields,
    failedChange,
    onSaved,
  });
  const [inputs, roastDate, roastedAt] = useWatch({
    control: form.control,
    name: ["inputs", "roastDate", "roastedAt"],
  });
  return { ...form, timing: getTiming({ inputs, roastDate, roastedAt }) };
}
