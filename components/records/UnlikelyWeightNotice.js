import { createFieldRefusal } from "@drumside/domain/changes/createFieldRefusal.js";
import { findUnlikelyWeightField } from "@drumside/domain/inventory/unlikelyWeights.js";
import { useFormContext, useWatch } from "react-hook-form";
import { useFormat } from "../../hooks/useFormat.js";
import Button from "../Button.js";
import Notice from "../Notice.js";

/** The unlikely weight that the user has not confirmed in `confirmedWeights`, if any. */
const findUnconfirmedField = (values, initialValues) =>
  findUnlikelyWeightField(values, {
    ...initialValues,
    ...values.confirmedWeights,
  });

export function assertLikelyWeights(values, initialValues) {
  const name = findUnconfirmedField(values, initialValues);
  if (name) {
    throw createFieldRefusal(
      "invalid_input",
      name,
      "Fix this, or confirm it below",
    );
  }
}

/** Asks about a lot's weight that is probably a typo. See `assertLikelyWeights`. */
export default function UnlikelyWeightNotice() {
  const { formatWeight } = useFormat();
  const { formState, setValue, clearErrors } = useFormContext();
  const values = useWatch();
  const name = findUnconfirmedField(values, formState.defaultValues);
  if (!name) return null;

  function confirmWeight() {
    setValue("confirmedWeights", {
      ...values.confirmedWeights,
      [name]: values[name],
    });
    clearErrors(name);
  }

  const weight = formatWeight(values[name]);
  const reason =
    name === "bagWeightKg"
      ? "heavy for one bag"
      : "more than a shipping container holds";
  return (
    <>
      <Notice tone="amber" message={`${weight} is ${reason}. Is it right?`} />
      <Button
        isCompact
        variant="secondary"
        label={`Yes, ${weight} is right`}
        onPress={confirmWeight}
      />
    </>
  );
}
