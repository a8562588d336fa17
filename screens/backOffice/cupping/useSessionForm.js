import { createInitialScores } from "@drumside/domain/quality/cuppingForms.js";
import { createCuppingSession } from "@drumside/domain/quality/cuppingSession.js";
import isDeepEqual from "fast-deep-equal";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useCommandForm } from "../../../hooks/useCommandForm.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useRecord, useRecords } from "../../../hooks/useRecords.js";
import { useCurrentUser } from "../../../hooks/useWorkspace.js";

const CHANGE_FORM_PROMPT = {
  icon: "refresh-outline",
  title: "Start the scores again?",
  message: "Each form has its own scale. Your samples and notes stay.",
  confirmLabel: "Change form",
  cancelLabel: "Keep scores",
};

function resetScores(sample, cuppingForm) {
  return { ...sample, ...createInitialScores(cuppingForm), score: null };
}

const isUnscored = (sample, cuppingForm) =>
  isDeepEqual(sample, resetScores(sample, cuppingForm));

const buildUnscoredPrompt = (index) => ({
  icon: "help-circle-outline",
  title: `Sample ${index + 1} is not scored`,
  message: "It still has the starting scores, which would count for its lot.",
  confirmLabel: "Save anyway",
  cancelLabel: "Keep scoring",
  isDestructive: false,
});

function createSample(lot, cuppingForm) {
  return resetScores({ lotId: lot.id, notes: "" }, cuppingForm);
}

/** The form of a cupping table, which shows one sample at a time. */
export function useSessionForm({ firstLotId, failedChange, onSaved }) {
  const askConfirmation = useConfirm();
  const lotPicker = useRecordPicker("lots");
  const { today } = useFormat();
  const user = useCurrentUser();
  const [latestCupping] = useRecords("cuppings");
  const initialForm = latestCupping?.form ?? "sca";
  const firstLot = useRecord("lots", firstLotId);
  const [activeIndex, setActiveIndex] = useState(0);

  const form = useCommandForm({
    command: createCuppingSession,
    defaultValues: failedChange?.payload ?? {
      date: today,
      cupper: user.name,
      form: initialForm,
      samples: firstLot ? [createSample(firstLot, initialForm)] : [],
    },
    failedChange,
    onSaved,
  });
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: "samples",
  });

  async function addSample() {
    const lot = await lotPicker.pickItem();
    if (!lot) return;
    const { form: cuppingForm, samples } = form.getValues();
    setActiveIndex(samples.length);
    append(createSample(lot, cuppingForm), { shouldFocus: false });
    form.clearErrors("root");
  }

  async function removeSample() {
    const isConfirmed = await askConfirmation({
      icon: "trash-outline",
      title: `Remove sample ${activeIndex + 1}?`,
      message: "Its scores and notes have not been saved.",
      confirmLabel: "Remove",
    });
    if (!isConfirmed) return;
    remove(activeIndex);
    setActiveIndex(Math.max(0, activeIndex - 1));
  }

  async function changeCuppingForm(nextForm) {
    const { form: currentForm, samples } = form.getValues();
    if (nextForm === currentForm) return;
    const hasScores = samples.some(
      (sample) => !isUnscored(sample, currentForm),
    );
    if (hasScores && !(await askConfirmation(CHANGE_FORM_PROMPT))) return;
    form.clearErrors();
    replace(samples.map((sample) => resetScores(sample, nextForm)));
    form.setValue("form", nextForm);
  }

  async function submit() {
    const { form: cuppingForm, samples } = form.getValues();
    const unscoredIndex = samples.findIndex((sample) =>
      isUnscored(sample, cuppingForm),
    );
    if (unscoredIndex >= 0) {
      setActiveIndex(unscoredIndex);
      if (!(await askConfirmation(buildUnscoredPrompt(unscoredIndex)))) return;
    }
    await form.submit();
    const invalidIndex = fields.findIndex(
      (_, index) => form.getFieldState(`samples.${index}`).invalid,
    );
    if (invalidIndex >= 0) setActiveIndex(invalidIndex);
  }

  return {
    form: { ...form, submit },
    activeIndex,
    activeKey: fields[activeIndex]?.id,
    setActiveIndex,
    addSample,
    removeSample,
    changeCuppingForm,
  };
}
