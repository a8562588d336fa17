import { getProductRole } from "@drumside/domain/products/coffee.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import {
  convertPriceFromKg,
  convertPriceToKg,
} from "@drumside/domain/values/pricePerWeight.js";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import CodeTextField from "../../../components/form/CodeTextField.js";
import FormScreen from "../../../components/form/FormScreen.js";
import NumberField from "../../../components/form/NumberField.js";
import SegmentField from "../../../components/form/SegmentField.js";
import TextField from "../../../components/form/TextField.js";
import WeightField from "../../../components/form/WeightField.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useOpenChange, useRoastery } from "../../../hooks/useWorkspace.js";
import { statuses } from "../../../theme/index.js";
import { listOptions } from "../../../utils/listOptions.js";
import CoffeeField from "../CoffeeField.js";
import LotListField from "../LotListField.js";
import { useCoffeeForm } from "./useCoffeeForm.js";

const ROLE_HINTS = {
  coffee: "It is roasted to a recipe, and its packs share its stock.",
  pack: "It is filled from a coffee's roasted stock.",
  standalone: "It is roasted and counted on its own.",
  notCoffee: "It stays out of the plan, the shelf and the trace.",
};

const renderParts = (itemName, style) => (
  <NumberField name={`${itemName}.parts`} label="Parts" style={style} />
);

function NewCoffeeFields() {
  const { currency, weightUnit } = useRoastery();
  return (
    <>
      <TextField name="name" label="Name" />
      <CodeTextField name="sku" label="SKU" />
      <NumberField
        name="unitPrice"
        label={`Price per ${weightUnit}`}
        toStored={(price) => convertPriceToKg(price, weightUnit)}
        fromStored={(price) => convertPriceFromKg(price, weightUnit)}
        suffix={currency}
      />
    </>
  );
}

function RoleField({ product, role }) {
  const excludedRole = product.unit === "kg" ? "standalone" : "coffee";
  const options = listOptions(statuses.productRole).filter(
    ({ value }) => value !== excludedRole,
  );
  return (
    <SegmentField
      name="role"
      label="This product is"
      options={options}
      hint={ROLE_HINTS[role]}
    />
  );
}

function CoffeeEditor({ product, failedChange }) {
  const navigation = useNavigation();
  const form = useCoffeeForm({
    product,
    failedChange,
    onSaved: () => navigation.goBack(),
  });
  const role = useWatch({ control: form.control, name: "role" });
  const isOtherCoffee = (other) =>
    other.id !== product.id && getProductRole(other) === "coffee";
  return (
    <FormScreen
      form={form}
      title={product ? getProductLabel(product) : "New coffee"}
      submitLabel="Save"
    >
      <Card>
        {product ? (
          <RoleField product={product} role={role} />
        ) : (
          <NewCoffeeFields />
        )}
        {role === "pack" && (
          <CoffeeField name="coffeeId" isEligible={isOtherCoffee} />
        )}
      </Card>
      {role === "coffee" && (
        <Card title="Recipe">
          <AppText variant="secondary">
            One lot, or a blend in parts of green weight, such as 3 and 1.
          </AppText>
          <LotListField
            name="recipe"
            defaultItem={{ parts: "1" }}
            renderAmount={renderParts}
          />
        </Card>
      )}
      {(role === "coffee" || role === "standalone") && (
        <Card title="Roasting">
          <NumberField
            name="roastLossPct"
            label="Expected roast loss"
            suffix="%"
            hint="Light 11–13%, medium 13–16%, dark 17–20%."
          />
          <WeightField
            name="drumLoadKg"
            label="Drum load"
            hint="The most green that goes into one roast."
          />
        </Card>
      )}
    </FormScreen>
  );
}

export default function CoffeeEditorScreen({ route }) {
  const { productId, changeId } = route.params ?? {};
  const failedChange = useOpenChange(changeId);
  const product = useRecord("products", productId);
  if (productId && !product) return <MissingRecordScreen noun="product" />;
  return <CoffeeEditor product={product} failedChange={failedChange} />;
}
