import {
  createGreenAllocator,
  listCurrentComponents,
} from "@drumside/domain/buying/followingLots.js";
import { splitByRecipe } from "@drumside/domain/planning/loadWeights.js";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import Card from "../../../components/Card.js";
import DateField from "../../../components/form/DateField.js";
import FailureNotice from "../../../components/form/FailureNotice.js";
import FormScreen from "../../../components/form/FormScreen.js";
import TextField from "../../../components/form/TextField.js";
import WeightField from "../../../components/form/WeightField.js";
import Notice from "../../../components/Notice.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord, useRecordSet } from "../../../hooks/useRecords.js";
import { useOpenChange, useRoastery } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import CoffeeField from "../CoffeeField.js";
import LotListField from "../LotListField.js";
import { useCoffeeLabel } from "../useCoffeeLabel.js";
import OutcomeField from "./OutcomeField.js";
import RoastSummary from "./RoastSummary.js";
import RoastTimeField from "./RoastTimeField.js";
import ShortfallNotices from "./ShortfallNotices.js";
import { useRoastForm } from "./useRoastForm.js";
import { useShortfallPrompt } from "./useShortfallPrompt.js";
import { useShortfalls } from "./useShortfalls.js";
import { useUnlikelyRoastPrompt } from "./useUnlikelyRoastPrompt.js";

function GreenWeightField({ itemName, style }) {
  const lot = useRecord("lots", useWatch({ name: `${itemName}.lotId` }));
  return (
    <WeightField
      name={`${itemName}.kg`}
      label="Green in"
      stockKg={lot?.onHandKg}
      style={style}
    />
  );
}

const renderGreenWeight = (itemName, style) => (
  <GreenWeightField itemName={itemName} style={style} />
);

function RoastEditor({ productionOrder, batch, failedChange }) {
  const navigation = useNavigation();
  const { today, formatWeight } = useFormat();
  const roastery = useRoastery();
  const records = useRecordSet();
  const record = batch ?? productionOrder;
  const productLabel = useCoffeeLabel(record?.productId);

  function describeSave() {
    if (batch) return "Roast corrected";
    const isPlannedAgain =
      productionOrder && form.getValues("outcome") === "reject";
    return isPlannedAgain ? "Rejected, and planned again" : "Roast recorded";
  }

  function handleSaved() {
    navigation.goBack();
    showToast(describeSave());
  }

  const form = useRoastForm({
    productionOrder,
    batch,
    failedChange,
    onSaved: handleSaved,
  });
  const shortfalls = useShortfalls(form, batch);
  const promptingForm = useUnlikelyRoastPrompt(
    useShortfallPrompt(form, shortfalls),
    batch,
  );
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const isAlreadyRecorded =
    Boolean(form.repeatReason) && !isSubmitting && !isSubmitSuccessful;
  const roastDate = useWatch({ control: form.control, name: "roastDate" });
  const isDayOpen = Boolean(form.timing.overdueDate) && !roastDate;

  function fillFromRecipe({ recipe, drumLoadKg }) {
    if (recipe.length === 0) return;
    const allocateGreen = createGreenAllocator(records, { date: today });
    const inputs = drumLoadKg
      ? allocateGreen(splitByRecipe(drumLoadKg, recipe, roastery), recipe)
      : listCurrentComponents(records, recipe).map(({ lot }) => ({
          lotId: lot.id,
          kg: null,
        }));
    form.setValue("inputs", inputs);
  }

  return (
    <FormScreen
      form={promptingForm}
      title={batch ? "Correct the roast" : "Record a roast"}
      summary={<RoastSummary batch={batch} />}
      submitLabel={isAlreadyRecorded ? "Save as another roast" : "Save roast"}
    >
      {isAlreadyRecorded ? (
        <Notice
          tone="amber"
          message={`${form.repeatReason}. Save only if yours was a separate roast.`}
        />
      ) : (
        <FailureNotice change={failedChange} />
      )}
      <Card title={record && productLabel}>
        {!record && <CoffeeField onPicked={fillFromRecipe} />}
        <WeightField
          name="roastedKg"
          label="Roasted out"
          hint={
            productionOrder &&
            `The target is ${formatWeight(productionOrder.targetKg)}. Type what the scale shows.`
          }
          autoFocus={Boolean(productionOrder) && !failedChange}
        />
        <OutcomeField isCorrection={Boolean(batch)} />
        <RoastTimeField timing={form.timing} />
      </Card>
      <Card>
        <LotListField
          name="inputs"
          defaultItem={{ kg: null }}
          renderAmount={renderGreenWeight}
        />
        <ShortfallNotices shortfalls={shortfalls} />
      </Card>
      <Card>
        {!isDayOpen && (
          <DateField name="roastDate" label="Roast date" maxDate={today} />
        )}
        <TextField name="note" label="Note" placeholder="Optional" />
      </Card>
    </FormScreen>
  );
}

export default function RoastEditorScreen({ route }) {
  const { productionOrderId, batchId, changeId } = route.params ?? {};
  const productionOrder = useRecord("productionOrders", productionOrderId);
  const batch = useRecord("roastedStock", batchId);
  const failedChange = useOpenChange(changeId);
  if (batchId && !batch) return <MissingRecordScreen noun="batch" />;
  return (
    <RoastEditor
      productionOrder={productionOrder}
      batch={batch}
      failedChange={failedChange}
    />
  );
}
