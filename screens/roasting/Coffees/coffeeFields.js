import { getProductRole } from "@drumside/domain/products/coffee.js";
import { useWatch } from "react-hook-form";
import AppText from "../../../components/AppText.js";
import CodeTextField from "../../../components/form/CodeTextField.js";
import NumberField from "../../../components/form/NumberField.js";
import SegmentField from "../../../components/form/SegmentField.js";
import TextField from "../../../components/form/TextField.js";
import WeightField from "../../../components/form/WeightField.js";
import PackSizeFields from "../../../components/records/PackSizeFields.js";
import { useHasFeature } from "../../../hooks/useFeatures.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { useSuggestedCode } from "../../../hooks/useSuggestedCode.js";
import FollowingLotField from "../../buying/FollowingLotField.js";
import LotListField from "../LotListField.js";
import BlendOfField from "./BlendOfField.js";
import NewCoffeeMargin from "./NewCoffeeMargin.js";

const renderParts = (itemName, style) => (
  <NumberField name={`${itemName}.parts`} label="Parts" style={style} />
);

const renderFollowingLot = (itemName) => (
  <FollowingLotField name={`${itemName}.nextLotId`} />
);

export function NewCoffeeFields() {
  useSuggestedCode("products", "sku");
  return (
    <>
      <TextField name="name" label="Name" />
      <CodeTextField name="sku" label="SKU" />
      <PackSizeFields />
      <NewCoffeeMargin />
    </>
  );
}

function GreenRecipeFields() {
  return (
    <>
      <AppText variant="secondary">
        One lot, or several in parts of green weight, such as 3 and 1.
      </AppText>
      <LotListField
        name="recipe"
        defaultItem={{ parts: "1", nextLotId: null }}
        renderAmount={renderParts}
        renderFooter={renderFollowingLot}
      />
    </>
  );
}

function MixedRecipeFields() {
  return (
    <>
      <AppText variant="secondary">
        Coffees that are roasted apart and then mixed, in parts of roasted
        weight, such as 60 and 40.
      </AppText>
      <BlendOfField renderAmount={renderParts} />
    </>
  );
}

const SOURCE_OPTIONS = [
  { value: false, label: "Green lots" },
  { value: true, label: "Other coffees" },
];

export function RecipeFields() {
  const [ownId, isMixed] = useWatch({ name: ["id", "isMixed"] });
  const hasBlends = useHasFeature("blends");
  const hasOtherCoffees = useRecords("products").some(
    (product) => product.id !== ownId && getProductRole(product) === "coffee",
  );
  return (
    <>
      {hasBlends && hasOtherCoffees && (
        <SegmentField
          name="isMixed"
          label="Made from"
          options={SOURCE_OPTIONS}
        />
      )}
      {isMixed ? <MixedRecipeFields /> : <GreenRecipeFields />}
    </>
  );
}

const LOAD_OPTIONS = [
  { value: false, label: "As needed" },
  { value: true, label: "Full loads" },
];

export function RoastingFields() {
  const [drumLoadKg, usesFullLoads] = useWatch({
    name: ["drumLoadKg", "usesFullLoads"],
  });
  const hasDrum = drumLoadKg !== null;
  return (
    <>
      <NumberField
        name="roastLossPct"
        label="Expected roast loss"
        suffix="%"
        hint="Light 11–13%, medium 13–16%, dark 17–20%. If empty, the plan goes by recent roasts."
      />
      <WeightField
        name="drumLoadKg"
        label="Drum load"
        hint="The most green that goes into one roast."
      />
      {hasDrum && (
        <SegmentField
          name="usesFullLoads"
          label="Plan loads"
          options={LOAD_OPTIONS}
        />
      )}
      {!(hasDrum && usesFullLoads) && (
        <WeightField
          name="minLoadKg"
          label="Smallest load"
          placeholder="Optional"
          hint="The least green that roasts well. If empty, a tenth of the drum."
        />
      )}
    </>
  );
}
