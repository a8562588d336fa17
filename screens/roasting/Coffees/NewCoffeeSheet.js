import { useWatch } from "react-hook-form";
import AppText from "../../../components/AppText.js";
import FormSheet from "../../../components/form/FormSheet.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import {
  NewCoffeeFields,
  RecipeFields,
  RoastingFields,
} from "./coffeeFields.js";
import { useCoffeeForm } from "./useCoffeeForm.js";

/** Closes with the new coffee. */
export default function NewCoffeeSheet({ onClose }) {
  const engine = useEngine();
  const form = useCoffeeForm({
    onSaved: ({ payload }) =>
      onClose(engine.getRecords().get("products", payload.id)),
  });
  const isMixed = useWatch({ control: form.control, name: "isMixed" });
  return (
    <FormSheet
      form={form}
      title="New coffee"
      submitLabel="Save coffee"
      onClose={onClose}
    >
      <NewCoffeeFields />
      <AppText variant="cardTitle" role="heading">
        Recipe
      </AppText>
      <RecipeFields />
      {!isMixed && <RoastingFields />}
    </FormSheet>
  );
}
