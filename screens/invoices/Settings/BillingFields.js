import {
  COUNTRY_NAMES,
  listCountries,
} from "@drumside/domain/invoicing/countries.js";
import { createSearch } from "@drumside/domain/values/search.js";
import CodeTextField from "../../../components/form/CodeTextField.js";
import PickerField from "../../../components/form/PickerField.js";
import TextField from "../../../components/form/TextField.js";
import PickerSheet from "../../../components/sheet/PickerSheet.js";
import { useSheet } from "../../../hooks/useSheet.js";

const OTHER_NAMES = {
  GB: "UK Britain England Scotland Wales",
  US: "USA America",
};

const searchCountries = createSearch(({ id, name }) => [
  name,
  id,
  OTHER_NAMES[id],
]);

/** The form's `billing`. `hints` has optional hints by field. */
export default function BillingFields({ hints }) {
  const openSheet = useSheet();
  const pickItem = () =>
    openSheet(PickerSheet, {
      title: "Choose a country",
      noun: "countries",
      placeholder: "Country",
      items: listCountries(),
      searchItems: searchCountries,
      describeItem: ({ name }) => ({ title: name }),
    });
  return (
    <>
      <TextField
        name="billing.legalName"
        label="Legal name"
        hint={hints.legalName}
        autoCapitalize="words"
      />
      <TextField
        name="billing.street"
        label="Street"
        hint={hints.street}
        autoCapitalize="words"
      />
      <CodeTextField name="billing.postcode" label="Postcode" />
      <TextField name="billing.city" label="City" autoCapitalize="words" />
      <TextField
        name="billing.region"
        label="State or region"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <PickerField
        name="billing.countryCode"
        label="Country"
        hint={hints.countryCode}
        placeholder="Choose a country"
        picker={{ pickItem, getLabel: (code) => COUNTRY_NAMES[code] }}
      />
      <CodeTextField
        name="billing.taxId"
        label="Tax number"
        hint={hints.taxId}
      />
    </>
  );
}
