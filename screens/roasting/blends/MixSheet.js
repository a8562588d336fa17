import {
  correctBlend,
  createBlend,
} from "@drumside/domain/blending/blendCommands.js";
import {
  isBlend,
  listBlendProducts,
} from "@drumside/domain/products/blendRecipe.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import DateField from "../../../components/form/DateField.js";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FormSheet from "../../../components/form/FormSheet.js";
import SegmentField from "../../../components/form/SegmentField.js";
import TextField from "../../../components/form/TextField.js";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord, useRecordSet } from "../../../hooks/useRecords.js";
import { showToast } from "../../../store/toastStore.js";
import { withSubmitCheck } from "../../../utils/withSubmitCheck.js";
import CoffeeField from "../CoffeeField.js";
import { describeRoastQuestion } from "../describeRoastQuestion.js";
import MixInputsField from "./MixInputsField.js";
import MixSummary from "./MixSummary.js";
import MixWeightField from "./MixWeightField.js";
import { useMixProposal } from "./useMixProposal.js";
import { useMixTiming } from "./useMixTiming.js";
import { useOffRecipePrompt } from "./useOffRecipePrompt.js";

function getSoleBlendId(records) {
  const blends = listBlendProducts(records).filter(
    ({ isArchived }) => !isArchived,
  );
  return blends.length === 1 ? blends[0].id : null;
}

/** Mixes up to `kg` of the blend `productId`, or corrects the parts of `batchId`. */
export default function MixSheet({
  productId,
  kg,
  batchId,
  failedChange,
  onClose,
}) {
  const records = useRecordSet();
  const batch = useRecord("roastedStock", batchId);
  const { proposeStart } = useMixProposal();
  const isProposal = !batchId && !failedChange;
  const format = useFormat();
  const timing = useMixTiming(
    failedChange?.payload.mixedAt ?? batch?.stockedAt ?? failedChange?.queuedAt,
  );
  const [defaultValues] = useState(() => {
    const blendId = batch?.productId ?? productId ?? getSoleBlendId(records);
    return {
      productId: blendId,
      mixDate: timing.keptDate ?? format.today,
      answer: null,
      note: null,
      ...(isProposal
        ? proposeStart(blendId, kg)
        : { inputs: batch?.parts ?? [] }),
      ...failedChange?.payload,
    };
  });

  function closeSheet() {
    onClose();
    showToast(batchId ? "Blend corrected" : "The blend is on the shelf");
  }

  function toFields(values) {
    const { id, productId: blendId, inputs, note } = values;
    const fields = { inputs, note, ...timing.getTimeFields(values) };
    return batchId
      ? { ...fields, id: batchId }
      : { ...fields, id, productId: blendId };
  }

  const form = useCommandForm({
    command: batchId ? correctBlend : createBlend,
    defaultValues,
    toFields,
    isEdit: Boolean(batchId),
    failedChange,
    onSaved: closeSheet,
  });
  const events = timing.listEvents(useWatch({ control: form.control }));
  const confirmShares = useOffRecipePrompt();
  const name = records.get("products", productId)?.name ?? "a blend";
  return (
    <FormSheet
      form={withSubmitCheck(form, confirmShares)}
      title={batchId ? "Correct the blend" : `Mix ${name}`}
      submitLabel={batchId ? "Save correction" : "Confirm the mix"}
      onClose={onClose}
    >
      <FailureNotice change={failedChange} />
      {isProposal && !productId && (
        <CoffeeField label="Blend" isEligible={isBlend} />
      )}
      {isProposal && <MixWeightField neededKg={kg} />}
      <MixInputsField blendBatch={batch} />
      <MixSummary />
      <DateField name="mixDate" label="Mixed on" maxDate={format.today} />
      {events.length > 0 && (
        <SegmentField
          name="answer"
          canWrap={events.length > 1}
          {...describeRoastQuestion(events, format, true)}
        />
      )}
      <TextField name="note" label="Note" placeholder="Optional" />
    </FormSheet>
  );
}
