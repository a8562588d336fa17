import { createLot, updateLot } from "@drumside/domain/inventory/lot.js";
import { useWatch } from "react-hook-form";
import { useFormat } from "../../hooks/useFormat.js";
import { useUnlikelyCostPrompt } from "../../hooks/useUnlikelyCostPrompt.js";
import CodeTextField from "../form/CodeTextField.js";
import DateField from "../form/DateField.js";
import PricePerWeightField from "../form/PricePerWeightField.js";
import TextField from "../form/TextField.js";
import WeightField from "../form/WeightField.js";
import BagFields, { assertValidBags, EMPTY_BAG_VALUES } from "./BagFields.js";
import DuplicateNotice from "./DuplicateNotice.js";
import UnlikelyWeightNotice, {
  assertLikelyWeights,
} from "./UnlikelyWeightNotice.js";

const NO_STOCK_KG = "0.000";

function OpeningStockFields() {
  const { today } = useFormat();
  const isExpected = useWatch({ name: "arrivedAt" }) > today;
  return (
    <>
      <BagFields weightName="onHandKg" emptyKg={NO_STOCK_KG} />
      <WeightField
        name="onHandKg"
        label="Opening stock"
        hint={
          isExpected
            ? "It is expected, not on hand, until the arrival date."
            : "Later changes are logged as adjustments."
        }
      />
    </>
  );
}

function LotFields({ record }) {
  return (
    <>
      <CodeTextField
        name="code"
        label="Code"
        hint={record && "Printed labels stop working if you change this."}
      />
      <DuplicateNotice kind="lots" field="code" record={record} />
      <TextField name="origin" label="Origin" autoCapitalize="words" />
      <DateField name="arrivedAt" label="Arrival date" />
      {record ? (
        <WeightField
          name="bagWeightKg"
          label="Bag weight"
          placeholder="Optional"
        />
      ) : (
        <OpeningStockFields />
      )}
      <UnlikelyWeightNotice />
      <PricePerWeightField
        name="costPerKg"
        label="Cost"
        hint={
          record?.costPerKg &&
          "A new cost holds from now on. To correct a mistyped price, tap it under Cost on the lot."
        }
        placeholder="Optional"
      />
      <TextField name="producer" label="Producer" placeholder="Optional" />
      <TextField name="process" label="Process" placeholder="Optional" />
      <TextField name="variety" label="Variety" placeholder="Optional" />
      <CodeTextField name="icoMark" label="ICO mark" placeholder="Optional" />
    </>
  );
}

function checkWeights(values, openedFields) {
  assertValidBags(values, "onHandKg");
  assertLikelyWeights(values, openedFields);
  return values;
}

function useSubmitCheck() {
  const confirmCost = useUnlikelyCostPrompt();
  return ({ costPerKg }, lot) =>
    confirmCost({ costPerKg, lotId: lot?.id }, lot);
}

export const LOT_FORM = {
  create: createLot,
  update: updateLot,
  emptyFields: {
    code: "",
    origin: "",
    arrivedAt: null,
    onHandKg: NO_STOCK_KG,
    ...EMPTY_BAG_VALUES,
    costPerKg: null,
    producer: "",
    process: "",
    variety: "",
    icoMark: "",
  },
  toFields: checkWeights,
  useSubmitCheck,
  Fields: LotFields,
};
