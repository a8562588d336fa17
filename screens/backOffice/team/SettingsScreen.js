import { createFieldRefusal } from "@drumside/domain/changes/createFieldRefusal.js";
import {
  DEFAULT_ROASTERY_SETTINGS,
  updateRoastery,
} from "@drumside/domain/team/roastery.js";
import { convertFromKg, convertToKg } from "@drumside/domain/values/weight.js";
import { useWatch } from "react-hook-form";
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
  return (
    <>
      <TextField name="name" label="Roastery name" autoCapitalize="words" />
      <CodeTextField
        name="currency"
        label="Currency"
        hint="Three letters, such as EUR. Changing it does not convert prices."
        maxLength={3}
      />
      <TimeZoneField />
      <SegmentField
        name="weightUnit"
        label="Weights"
        options={WEIGHT_UNIT_OPTIONS}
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

/** Not in the schema, because Hermes lacks this list. Only a browser shows the form. */
function requireKnownCurrency(values) {
  if (
    !Intl.supportedValuesOf("currency").includes(values.currency.toUpperCase())
  ) {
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
