import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { completeRoast } from "@drumside/domain/roasting/completeRoast.js";
import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import {
  getAnswerBounds,
  listDecisiveEvents,
} from "@drumside/domain/roasting/roastQuestion.js";
import {
  getCorrectedTiming,
  getRoastTiming,
  getStartDate,
} from "@drumside/domain/roasting/roastTime.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useServices } from "../../../hooks/useServices.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { pickChangedFields } from "../../../utils/pickChangedFields.js";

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

  function getTiming({ productId, inputs, roastDate, answerIndex }) {
    const input = {
      roastDate: roastDate && roastDate < today ? roastDate : today,
    };
    const context = { roastery, at: engine.getServerTime() };
    const load = isAnotherRoast ? undefined : productionOrder;
    const roast = {
      productId,
      inputs,
      ...(batch
        ? getCorrectedTiming(input, batch, context)
        : getRoastTiming(input, load, context)),
    };
    const events = listDecisiveEvents(records, roast, roastery);
    const isUndecided = events.length > 0 && answerIndex === null;
    const bounds =
      events.length > 0 ? getAnswerBounds(roast, events, answerIndex) : {};
    return {
      events,
      isUndecided,
      bounds,
      roastedAt: bounds.roastedAfter ?? roast.roastedAt,
    };
  }

  function toFields(values) {
    const { isUndecided, bounds } = getTiming(values);
    if (isUndecided) {
      throw new Refusal("invalid_input", "Say when this was roasted");
    }
    const fields = { ...values, ...bounds };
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
      answerIndex: null,
      note: null,
      correctedLotIds: [],
      ...failedChange?.payload,
    },
    toFields,
    isEdit: Boolean(batch),
    failedChange,
    onSaved,
  });
  return { ...form, timing: getTiming(useWatch({ control: form.control })) };
}
