import { createFieldRefusal } from "@drumside/domain/changes/createFieldRefusal.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { listOtherLoadIds } from "@drumside/domain/roasting/repeatedRoast.js";
import {
  getOverdueDate,
  getStartDate,
} from "@drumside/domain/roasting/roastTime.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useServices } from "../../../hooks/useServices.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { pickChangedFields } from "../../../utils/pickChangedFields.js";
import { useRepeatReason } from "./useRepeatReason.js";
import { useRoastTiming } from "./useRoastTiming.js";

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
  const [newId] = useState(useServices().createId);
  const [openedBatch] = useState({ ...batch, ...failedChange?.payload });
  const record = batch ?? productionOrder;
  // A load that a teammate has recorded can only be saved as another roast.
  const isLoadDone = productionOrder?.state === "done";
  const load = isLoadDone ? undefined : productionOrder;
  const getTiming = useRoastTiming({ load, batch });
  const getRepeatReason = useRepeatReason({ isLoadDone, failedChange });
  const usualDate = getOverdueDate(load, today) ? null : today;

  function toFields(values) {
    const { bounds } = getTiming(values);
    if (!bounds) {
      throw values.roastDate
        ? createFieldRefusal("invalid_input", "answer", "Choose an answer")
        : createFieldRefusal("invalid_input", "roastDate", "Choose the day");
    }
    const fields = { ...values, ...bounds };
    if (batch) {
      const isRejected = values.outcome === "reject";
      const edits = pickChangedFields(openedBatch, { ...fields, isRejected });
      return { ...edits, id: batch.id };
    }
    if (!getRepeatReason(values)) return fields;
    return { ...fields, id: isLoadDone ? newId : fields.id, isSeparate: true };
  }

  const form = useCommandForm({
    command: batch ? correctRoast : completeRoast,
    defaultValues: {
      id: record?.id ?? newId,
      productId: record?.productId ?? null,
      targetKg: productionOrder?.targetKg,
      otherLoadIds: load && listOtherLoadIds(records, load, today),
      inputs: record?.inputs.length > 0 ? record.inputs : EMPTY_INPUTS,
      roastedKg: batch?.roastedKg ?? null,
      roastDate:
        batch?.roastDate ??
        getStartDate(productionOrder, roastery) ??
        usualDate,
      outcome: openedBatch.isRejected ? "reject" : "good",
      answer: null,
      note: null,
      correctedLotIds: [],
      ...failedChange?.payload,
    },
    toFields,
    isEdit: Boolean(batch),
    failedChange,
    onSaved,
  });
  const values = useWatch({ control: form.control });
  return {
    ...form,
    repeatReason: getRepeatReason(values),
    timing: getTiming(values),
  };
}
