import { getBagsKg } from "@drumside/domain/buying/contractBalance.js";
import {
  findReceipt,
  receiveCallOff,
} from "@drumside/domain/buying/receiveCallOff.js";
import { formatTypedPrice } from "@drumside/domain/costing/typedPrice.js";
import { Big, isDecimal } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useFormContext, useWatch } from "react-hook-form";
import AppText from "../../components/AppText.js";
import CodeTextField from "../../components/form/CodeTextField.js";
import FormSheet from "../../components/form/FormSheet.js";
import NumberField from "../../components/form/NumberField.js";
import WeightField from "../../components/form/WeightField.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useUnlikelyCostPrompt } from "../../hooks/useUnlikelyCostPrompt.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import { presets, spacing } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import { withSubmitCheck } from "../../utils/withSubmitCheck.js";
import ArrivalField, {
  listArrivalTimes,
  requireArrivalTime,
} from "../inventory/ArrivalField.js";
import CostPreview from "../inventory/cost/CostPreview.js";
import FreightField from "../inventory/cost/FreightField.js";
import { usePredictedLot } from "../inventory/cost/usePredictedLot.js";
import StockPreview from "../inventory/StockPreview.js";
import OptionalLotField from "./OptionalLotField.js";

// Green gains or loses about 1% in storage, so more than this is probably a typo.
const MAX_USUAL_DIFFERENCE = 0.05;

/** The bags fill in the weight until that has been typed. */
function WeightFields({ contract }) {
  const { formatWeight } = useFormat();
  const { getValues, setValue } = useFormContext();
  const [bagCount, kg] = useWatch({ name: ["bagCount", "kg"] });
  const bagsKg =
    contract && isDecimal(bagCount) && getBagsKg(contract, bagCount);
  const isUnusual =
    bagsKg &&
    isDecimal(kg) &&
    Big(kg).minus(bagsKg).abs().gt(Big(bagsKg).times(MAX_USUAL_DIFFERENCE));

  function followBags() {
    const values = getValues();
    if (!contract || values.isWeighed || !isDecimal(values.bagCount)) return;
    setValue("kg", getBagsKg(contract, values.bagCount));
  }

  return (
    <>
      <Row gap={spacing.gap} align="flex-start">
        <NumberField
          name="bagCount"
          label="Bags"
          inputMode="numeric"
          onChangeText={followBags}
          style={presets.fill}
        />
        <WeightField
          name="kg"
          label="Weighed"
          onChangeText={() => setValue("isWeighed", true)}
          style={presets.fill}
        />
      </Row>
      {isUnusual && (
        <Notice
          tone="amber"
          message={`By the contract, these bags weigh ${formatWeight(bagsKg)}.`}
        />
      )}
    </>
  );
}

function getDefaultValues(callOff, contract, payload = {}) {
  const bagCount = payload.bagCount ?? callOff?.bagCount;
  return {
    bagCount: bagCount?.toString() ?? null,
    kg: payload.kg ?? (callOff ? getBagsKg(contract, bagCount) : null),
    isWeighed: Boolean(payload.kg),
    freight: payload.freight ?? null,
    lotId: payload.lotCode ? null : (payload.lotId ?? contract?.lotId ?? null),
    lotCode: payload.lotCode ?? (contract?.lotId ? "" : contract?.code),
    arrival: null,
  };
}

function describeEarlierReceipt({ bagCount }, { kg, freight }, format) {
  const freightText = freight ? format.formatMoney(freight) : "no";
  return `Already received as ${formatCount(bagCount, "bag")} and ${format.formatWeight(kg)}, with ${freightText} freight. Save only if your figures are the right ones.`;
}

export default function ReceiveSheet({ callOffId, failedChange, onClose }) {
  const format = useFormat();
  const roastery = useRoastery();
  const records = useRecordSet();
  const confirmCost = useUnlikelyCostPrompt();
  const callOff = records.get("callOffs", callOffId);
  const contract = records.get("contracts", callOff?.contractId);
  const earlierReceipt = callOff && findReceipt(records, callOff);
  const listRoastTimes = ({ lotId }) =>
    earlierReceipt
      ? []
      : listArrivalTimes(records, records.get("lots", lotId), roastery);

  function toFields(values) {
    return {
      ...values,
      id: callOffId,
      correctsReceipt: Boolean(earlierReceipt),
      lotCode: values.lotId ? null : values.lotCode,
      occurredAt: requireArrivalTime(values.arrival, listRoastTimes(values)),
    };
  }

  function closeSaved({ payload }) {
    onClose();
    showToast(`${format.formatWeight(payload.kg)} received`);
  }

  const form = useCommandForm({
    command: receiveCallOff,
    defaultValues: getDefaultValues(callOff, contract, failedChange?.payload),
    toFields,
    failedChange,
    onSaved: closeSaved,
  });
  const values = useWatch({ control: form.control });
  const lot = records.get("lots", values.lotId);
  const roastTimes = listRoastTimes(values);
  const predictedLot = usePredictedLot(receiveCallOff, () => toFields(values));
  const confirmValues = (typed) =>
    confirmCost({ ...typed, costPerKg: contract?.costPerKg }, contract);
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const isCorrection =
    Boolean(earlierReceipt) && !isSubmitting && !isSubmitSuccessful;
  const missingCount = callOff?.bagCount - Number(values.bagCount);

  return (
    <FormSheet
      form={withSubmitCheck(form, confirmValues)}
      title="Receive a delivery"
      submitLabel={isCorrection ? "Use my figures" : "Save receipt"}
      onClose={onClose}
    >
      {contract && (
        <AppText variant="secondary">
          {joinDetails(
            contract.code,
            contract.coffee,
            formatTypedPrice(contract, format) ?? "No price yet",
          )}
        </AppText>
      )}
      {isCorrection && (
        <Notice
          tone="amber"
          message={describeEarlierReceipt(callOff, earlierReceipt, format)}
        />
      )}
      <WeightFields contract={contract} />
      {values.bagCount && missingCount > 0 && (
        <Notice
          icon="boat-outline"
          message={`Still on its way after this: ${formatCount(missingCount, "bag")}.`}
        />
      )}
      {roastTimes.length > 0 && <ArrivalField roastTimes={roastTimes} />}
      <OptionalLotField name="lotId" label="Into" placeholder="A new lot" />
      {!values.lotId && <CodeTextField name="lotCode" label="Its code" />}
      {contract?.costPerKg && <FreightField />}
      {lot && (
        <StockPreview
          lot={lot}
          resultKg={predictedLot && Big(predictedLot.onHandKg)}
        />
      )}
      {contract?.costPerKg && (
        <CostPreview lot={lot} predictedLot={predictedLot} />
      )}
    </FormSheet>
  );
}
