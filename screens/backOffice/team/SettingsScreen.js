import { createFieldRefusal } from "@drumside/domain/changes/createFieldRefusal.js";
import {
  DEFAULT_LOW_STOCK_KG,
  DEFAULT_ROASTERY_SETTINGS,
  updateRoastery,
} from "@drumside/domain/team/roastery.js";
import { isEqualDecimal } from "@drumside/domain/values/decimal.js";
import { convertFromKg, convertToKg } from "@drumside/domain/values/weight.js";
import currencyCodes from "currency-codes";
import { useFormContext, useWatch } from "react-hook-form";
import CodeTextField from "../../../components/form/CodeTextField.js";
import NumberField from "../../../components/form/NumberField.js";
import SegmentField from "../../../components/form/SegmentField.js";
import TextField from "../../../components/form/TextField.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import EditorScreen from "../editors/EditorScreen.js";
import AdminGuard from "./AdminGuard.js";
import TimeZoneField from "./TimeZoneField.js";

const WEIGHT_UNIT_OPTIONS = [
  { value: "kg", label: "Kilograms" },
  { value: "lb", label: "Pounds" },
];

function SettingsFields() {
  const weightUnit = useWatch({ name: "weightUnit" });
  const { getValues, setValue } = useFormContext();

  // 60 kg would otherwise become 132.28 lb.
  function convertDefaultLevel(newUnit) {
    const defaultKg = DEFAULT_LOW_STOCK_KG[weightUnit];
    if (isEqualDecimal(getValues("lowStockKg"), defaultKg)) {
      setValue("lowStockKg", DEFAULT_LOW_STOCK_KG[newUnit]);
    }
  }

  return (
    <>
      <TextField name="name" label="Roastery name" autoCapitalize="words" />
      <CodeTextField
        name="currency"
        label="Currency"
        hint="Three letters, such as EUR. It cannot be changed once you have an order."
        maxLength={3}
      />
      <TimeZoneField />
      <SegmentField
        name="weightUnit"
        label="Weights"
        options={WEIGHT_UNIT_OPTIONS}
        onSelected={convertDefaultLevel}
      />
      {/* WeightField would follow the saved unit, not the one chosen above. */}
      <NumberField
        key={weightUnit}
        name="lowStockKg"
        label="Low-stock level"
        hint="A lot with less than this is marked as low."
        suffix={weightUnit}
        toStored={(amount) => convertToKg(amount, weightUnit)}
        fromStored={(kg) => convertFromKg(kg, weightUnit)}
      />
      <NumberField
        name="freshnessDays"
        label="Days fresh"
        hint="How long after roasting a batch counts as fresh."
        suffix="days"
        inputMode="numeric"
      />
    </>
  );
}

// Hermes has no Intl.supportedValuesOf. The package's list predates XCG.
const CURRENCY_CODES = [...currencyCodes.codes(), "XCG"];

/** The saved currency is accepted even if it has since been withdrawn. */
function requireKnownCurrency(values, openedFields) {
  const code = values.currency.toUpperCase();
  if (code !== openedFields.currency && !CURRENCY_CODES.includes(code)) {
    throw createFieldRefusal(
      "invalid_input",
      "currency",
      "Enter a currency's code, such as EUR or USD",
    );
  }
  return values;
}

const SETTINGS_FORM = {
  update: updateRoastery,
  emptyFields: { name: "", currency: "", ...DEFAULT_ROASTERY_SETTINGS },
  toFields: requireKnownCurrency,
  Fields: SettingsFields,
};

export default function SettingsScreen() {
  const roastery = useRoastery();
  return (
    <AdminGuard title="Settings">
      <EditorScreen
        definition={SETTINGS_FORM}
        recordId={roastery.id}
        noun="settings"
        title="Settings"
      />
    </AdminGuard>
  );
}
