import { createFieldRefusal } from "@drumside/domain/changes/createFieldRefusal.js";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import {
  bagCountInputSchema,
  COUNT_SCHEMAS,
} from "@drumside/domain/inventory/countedWeight.js";
import { isEqualDecimal } from "@drumside/domain/values/decimal.js";
import { useFormContext, useWatch } from "react-hook-form";
import { useFormat } from "../../hooks/useFormat.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { presets, spacing } from "../../theme/index.js";
import Button from "../Button.js";
import NumberField from "../form/NumberField.js";
import WeightField from "../form/WeightField.js";
import Row from "../Row.js";

/** `filledKg` is the weight that the bags last filled in. */
export const EMPTY_BAG_VALUES = {
  bagCount: null,
  bagWeightKg: null,
  filledKg: null,
};

const isBlank = (kg) => kg === null || isEqualDecimal(kg, 0);

/** The number of bags is not stored, so no command would refuse a mistake in it. */
export function assertValidBags(values, weightName) {
  const { bagCount } = parseInput(bagCountInputSchema, values);
  if (
    !isBlank(bagCount) &&
    !values.bagWeightKg &&
    isBlank(values[weightName])
  ) {
    throw createFieldRefusal(
      "invalid_input",
      "bagWeightKg",
      "Enter the bag weight, or the total weight",
    );
  }
}

/** Bags and their weight, which fill in the field `weightName` unless it was typed. */
export default function BagFields({ weightName, emptyKg = null }) {
  const { weightUnit } = useRoastery();
  const { formatWeight } = useFormat();
  const { getValues, setValue, clearErrors } = useFormContext();
  const values = useWatch();

  const sumBags = (bags) =>
    COUNT_SCHEMAS.bags.safeParse({ ...bags, weightUnit }).data?.countedKg;

  function fillWeight(kg) {
    setValue("filledKg", kg);
    setValue(weightName, kg);
    clearErrors(weightName);
  }

  function followBags() {
    const { [weightName]: kg, filledKg, ...bags } = getValues();
    if (isBlank(kg) || isEqualDecimal(kg, filledKg)) {
      fillWeight(sumBags(bags) ?? emptyKg);
    }
  }

  const bagsKg = sumBags(values);
  const fieldProps = { onChangeText: followBags, style: presets.fill };
  return (
    <>
      <Row gap={spacing.gap} align="flex-start">
        <NumberField
          name="bagCount"
          label="Bags"
          placeholder="Optional"
          {...fieldProps}
        />
        <WeightField name="bagWeightKg" label="Bag weight" {...fieldProps} />
      </Row>
      {bagsKg && !isEqualDecimal(bagsKg, values[weightName]) && (
        <Button
          isCompact
          variant="secondary"
          label={`Use the bags' ${formatWeight(bagsKg)}`}
          onPress={() => fillWeight(bagsKg)}
        />
      )}
    </>
  );
}
