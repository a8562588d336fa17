import { getProductRole } from "@drumside/domain/products/coffee.js";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import Card from "../../../components/Card.js";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FormScreen from "../../../components/form/FormScreen.js";
import SegmentField from "../../../components/form/SegmentField.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useOpenChange } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import { statuses } from "../../../theme/index.js";
import { listOptions } from "../../../utils/listOptions.js";
import CoffeeField from "../CoffeeField.js";
import { useCoffeeLabel } from "../useCoffeeLabel.js";
import {
  NewCoffeeFields,
  RecipeFields,
  RoastingFields,
} from "./coffeeFields.js";
import ProductLinks from "./ProductLinks.js";
import { useAddPack } from "./useAddPack.js";
import { useCoffeeForm } from "./useCoffeeForm.js";

const ROLE_HINTS = {
  coffee: "It is made to a recipe, and its pack sizes share its stock.",
  pack: "It is filled from a coffee's roasted stock.",
  notCoffee: "It stays out of the plan, the shelf and the trace.",
};

function CoffeeEditor({ product, failedChange }) {
  const navigation = useNavigation();
  const label = useCoffeeLabel(product?.id);
  const addPack = useAddPack();

  function closeEditor(change) {
    navigation.goBack();
    if (product) showToast(`${product.name} saved`);
    else {
      showToast("Coffee saved", {
        label: "Add a pack size",
        onPress: () => addPack(change.payload),
      });
    }
  }

  const form = useCoffeeForm({
    product,
    failedChange,
    onSaved: closeEditor,
  });
  const [role, isMixed] = useWatch({
    control: form.control,
    name: ["role", "isMixed"],
  });
  const isOtherCoffee = (other) =>
    other.id !== product.id && getProductRole(other) === "coffee";
  return (
    <FormScreen
      form={form}
      title={product ? label : "New coffee"}
      submitLabel="Save"
    >
      <FailureNotice change={failedChange} />
      <Card>
        {product ? (
          <SegmentField
            name="role"
            label="This product is"
            options={listOptions(statuses.productRole)}
            hint={ROLE_HINTS[role]}
          />
        ) : (
          <NewCoffeeFields />
        )}
        {role === "pack" && (
          <CoffeeField name="coffeeId" isEligible={isOtherCoffee} />
        )}
      </Card>
      {role === "coffee" && (
        <Card title="Recipe">
          <RecipeFields />
        </Card>
      )}
      {role === "coffee" && !isMixed && (
        <Card title="Roasting">
          <RoastingFields />
        </Card>
      )}
      {product && <ProductLinks product={product} />}
    </FormScreen>
  );
}

export default function CoffeeEditorScreen({ route }) {
  const { productId, changeId } = route.params ?? {};
  const failedChange = useOpenChange(changeId);
  const product = useRecord("products", productId);
  if (productId && !product) return <MissingRecordScreen noun="product" />;
  return (
    <CoffeeEditor
      key={productId}
      product={product}
      failedChange={failedChange}
    />
  );
}
