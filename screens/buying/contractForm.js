import {
  createContract,
  updateContract,
} from "@drumside/domain/buying/contract.js";
import {
  findTypedCost,
  getTypedPrice,
  isValidPrice,
  parseTypedPrice,
} from "@drumside/domain/costing/typedPrice.js";
import {
  Big,
  isDecimal,
  isEqualDecimal,
  isPositive,
  toMoney,
} from "@drumside/domain/values/decimal.js";
import { useFormContext, useWatch } from "react-hook-form";
import CodeTextField from "../../components/form/CodeTextField.js";
import DateField from "../../components/form/DateField.js";
import NumberField from "../../components/form/NumberField.js";
import PickerField from "../../components/form/PickerField.js";
import TextField from "../../components/form/TextField.js";
import WeightField from "../../components/form/WeightField.js";
import Notice from "../../components/Notice.js";
import PriceFields from "../../components/records/PriceFields.js";
import UnlikelyWeightNotice, {
  assertLikelyWeights,
} from "../../components/records/UnlikelyWeightNotice.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { useUnlikelyCostPrompt } from "../../hooks/useUnlikelyCostPrompt.js";
import { presets, spacing } from "../../theme/index.js";
import OptionalLotField from "./OptionalLotField.js";

const COUNT_FIELDS = ["bagCount", "drawnBagCount"];

/** Shows a price that was typed for the wrong weight for what it is. */
function ContractTotal() {
  const { formatMoney, formatPricePerWeight, formatWeight } = useFormat();
  const values = useWatch();
  const { bagCount, bagWeightKg, price } = values;
  const isAmount = (value) => isDecimal(value) && isPositive(value);
  if (![bagCount, bagWeightKg].every(isAmount)) return null;
  const kg = Big(bagWeightKg).times(bagCount);
  const costPerKg = isValidPrice(price) && parseTypedPrice(values);
  const cost = costPerKg
    ? ` at ${formatPricePerWeight(costPerKg)}: ${formatMoney(toMoney(kg.times(costPerKg)))}`
    : "";
  return <Notice message={formatWeight(kg) + cost} />;
}

function ContractFields({ record }) {
  const supplierPicker = useRecordPicker("suppliers");
  const { getValues, setValue } = useFormContext();

  function fillFromLot({ origin, producer, bagWeightKg }) {
    if (!getValues("coffee")) {
      setValue("coffee", [origin, producer].filter(Boolean).join(", "));
    }
    if (!getValues("bagWeightKg")) setValue("bagWeightKg", bagWeightKg);
  }

  return (
    <>
      <PickerField
        name="supplierId"
        label="Supplier"
        placeholder="Choose a supplier"
        picker={supplierPicker}
      />
      <CodeTextField
        name="code"
        label="Reference"
        hint="The supplier's number. Scanning it opens this contract."
      />
      <OptionalLotField
        name="lotId"
        label="Deliveries go into"
        placeholder="A new lot"
        onPicked={fillFromLot}
      />
      <TextField name="coffee" label="Coffee" autoCapitalize="words" />
      <Row gap={spacing.gap} align="flex-start">
        <NumberField
          name="bagCount"
          label="Bags"
          inputMode="numeric"
          style={presets.fill}
        />
        <WeightField
          name="bagWeightKg"
          label="Bag weight"
          style={presets.fill}
        />
      </Row>
      <UnlikelyWeightNotice />
      <PriceFields
        hint={
          record
            ? "Deliveries that you have received keep their price."
            : "Leave it empty until the price is fixed."
        }
      />
      <ContractTotal />
      <DateField name="availableFrom" label="Available from" isClearable />
      <DateField name="drawBy" label="Draw by" isClearable />
      <NumberField
        name="drawnBagCount"
        label="Bags drawn earlier"
        inputMode="numeric"
        hint="Those that you had before you entered this contract. They change no stock."
      />
      <TextField name="note" label="Note" placeholder="Optional" />
    </>
  );
}

function toValues(fields) {
  const counts = COUNT_FIELDS.map((name) => [
    name,
    fields[name]?.toString() ?? null,
  ]);
  return {
    ...fields,
    ...Object.fromEntries(counts),
    price: getTypedPrice(fields),
  };
}

function toFields({ price, ...values }, openedFields) {
  assertLikelyWeights(values, openedFields);
  const counts = COUNT_FIELDS.filter((name) =>
    isEqualDecimal(values[name], openedFields[name]),
  ).map((name) => [name, openedFields[name]]);
  return {
    ...values,
    drawnBagCount: values.drawnBagCount ?? 0,
    ...Object.fromEntries(counts),
    costPerKg: parseTypedPrice({ ...values, price }),
  };
}

function useSubmitCheck() {
  const confirmCost = useUnlikelyCostPrompt();
  return (values, contract) =>
    confirmCost({ ...values, costPerKg: findTypedCost(values) }, contract);
}

export const CONTRACT_FORM = {
  create: createContract,
  update: updateContract,
  emptyFields: {
    supplierId: null,
    code: "",
    lotId: null,
    coffee: "",
    bagCount: null,
    bagWeightKg: null,
    costPerKg: null,
    priceBasis: "kg",
    availableFrom: null,
    drawBy: null,
    drawnBagCount: 0,
    note: "",
  },
  toValues,
  toFields,
  useSubmitCheck,
  Fields: ContractFields,
};
