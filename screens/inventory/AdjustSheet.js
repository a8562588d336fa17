import {
  findTypedCost,
  getTypedPrice,
  parseTypedPrice,
} from "@drumside/domain/costing/typedPrice.js";
import {
  adjustStock,
  USUAL_DIRECTIONS,
} from "@drumside/domain/inventory/adjustStock.js";
import { predictStockKg } from "@drumside/domain/inventory/predictStockKg.js";
import {
  Big,
  isDecimal,
  isPositive,
  toKg,
} from "@drumside/domain/values/decimal.js";
import { matchShownWeight } from "@drumside/domain/values/weight.js";
import { useRef } from "react";
import { useWatch } from "react-hook-form";
import FormSheet from "../../components/form/FormSheet.js";
import SelectField from "../../components/form/SelectField.js";
import TextField from "../../components/form/TextField.js";
import WeightField from "../../components/form/WeightField.js";
import BagFields, {
  assertValidBags,
  EMPTY_BAG_VALUES,
} from "../../components/records/BagFields.js";
import UnlikelyWeightNotice, {
  assertLikelyWeights,
} from "../../components/records/UnlikelyWeightNotice.js";
import Segments from "../../components/Segments.js";
import { useCommandForm } from "../../hooks/useCommandForm.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useUnlikelyCostPrompt } from "../../hooks/useUnlikelyCostPrompt.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";
import { listOptions } from "../../utils/listOptions.js";
import { withSubmitCheck } from "../../utils/withSubmitCheck.js";
import ArrivalField, {
  getArrivalTime,
  listArrivalTimes,
  requireArrivalTime,
} from "./ArrivalField.js";
import ReceiptPriceFields from "./cost/ReceiptPriceFields.js";
import { usePredictedLot } from "./cost/usePredictedLot.js";
import StockPreview from "./StockPreview.js";
import { useReversalPrompt } from "./useReversalPrompt.js";

// The iOS number pad has no minus key, so the sign has its own switch.
const DIRECTIONS = [
  { value: "remove", label: "Remove", icon: "remove" },
  { value: "add", label: "Add", icon: "add" },
];

const USUAL_REASONS = { remove: "sample", add: "receipt" };

const isReceipt = ({ direction, reason }) =>
  direction === "add" && reason === "receipt";

/** Removing the amount that the stock of `lot` is shown as empties it. */
function getSignedKg({ direction, deltaKg }, lot, { weightUnit }) {
  if (!isDecimal(deltaKg)) return deltaKg;
  const amountKg = Big(deltaKg).abs();
  if (direction === "add") return toKg(amountKg);
  return matchShownWeight(toKg(amountKg.neg()), weightUnit, lot?.onHandKg ?? 0);
}

const getPriceFields = (values) =>
  isReceipt(values)
    ? { costPerKg: parseTypedPrice(values), freight: values.freight }
    : { costPerKg: null, freight: null };

function toFormValues(payload, lot, priceBasis) {
  const { deltaKg = null, reason = "sample", note = null } = payload;
  const direction = deltaKg && isPositive(deltaKg) ? "add" : "remove";
  return {
    direction,
    deltaKg: deltaKg && toKg(Big(deltaKg).abs()),
    reason,
    note,
    arrival: null,
    ...EMPTY_BAG_VALUES,
    bagWeightKg: lot?.bagWeightKg ?? null,
    price: getTypedPrice({ ...payload, priceBasis }),
    priceBasis,
    freight: payload.freight ?? null,
  };
}

export default function AdjustSheet({ lotId, failedChange, onClose }) {
  const records = useRecordSet();
  const roastery = useRoastery();
  const confirmDirection = useReversalPrompt();
  const confirmCost = useUnlikelyCostPrompt();
  const lot = records.get("lots", lotId);
  const listRoastTimes = (values) =>
    isReceipt(values) ? listArrivalTimes(records, lot, roastery) : [];
  const defaultValues = toFormValues(
    failedChange?.payload ?? {},
    lot,
    roastery.weightUnit,
  );

  function toFields(values) {
    if (isReceipt(values)) {
      assertValidBags(values, "deltaKg");
      assertLikelyWeights(values, defaultValues);
    }
    return {
      ...values,
      ...getPriceFields(values),
      lotId,
      deltaKg: getSignedKg(values, lot, roastery),
      occurredAt: requireArrivalTime(values.arrival, listRoastTimes(values)),
    };
  }

  const form = useCommandForm({
    command: adjustStock,
    defaultValues,
    toFields,
    failedChange,
    onSaved: onClose,
  });
  const values = useWatch({ control: form.control });
  const roastTimes = listRoastTimes(values);
  const predictedLot = usePredictedLot(adjustStock, () => toFields(values));
  const isDirectionChosen = useRef(Boolean(failedChange));
  const isReasonChosen = useRef(Boolean(failedChange));

  function followReason(reason) {
    isReasonChosen.current = true;
    if (isDirectionChosen.current) return;
    form.setValue("direction", USUAL_DIRECTIONS[reason] ?? values.direction);
    form.clearErrors("deltaKg");
  }

  function changeDirection(direction) {
    isDirectionChosen.current = true;
    form.setValue("direction", direction);
    form.clearErrors("deltaKg");
    if (
      !isReasonChosen.current &&
      values.reason === USUAL_REASONS[values.direction]
    ) {
      form.setValue("reason", USUAL_REASONS[direction]);
    }
  }

  function followTypedSign(text) {
    if (/^\s*[-−–]/.test(text)) changeDirection("remove");
    if (/^\s*\+/.test(text)) changeDirection("add");
  }

  function selectDirection(direction) {
    changeDirection(direction);
    // Rewriting the amount drops a typed sign that now contradicts the switch.
    if (isDecimal(values.deltaKg)) {
      form.setValue("deltaKg", Big(values.deltaKg).abs().toFixed());
    }
  }

  async function confirmValues(typed) {
    if (!(await confirmDirection(typed))) return false;
    if (!isReceipt(typed)) return true;
    const { deltaKg: kg, freight } = typed;
    return confirmCost({ lotId, kg, freight, costPerKg: findTypedCost(typed) });
  }

  function predictResultKg() {
    const deltaKg = getSignedKg(values, lot, roastery);
    if (!isDecimal(deltaKg)) return false;
    const occurredAt = getArrivalTime(values.arrival, roastTimes);
    return occurredAt
      ? predictStockKg(lot, deltaKg, occurredAt)
      : Big(lot.onHandKg).plus(deltaKg);
  }

  return (
    <FormSheet
      form={withSubmitCheck(form, confirmValues)}
      title="Adjust stock"
      submitLabel="Save adjustment"
      onClose={onClose}
    >
      <Segments
        label="Direction"
        options={DIRECTIONS}
        value={values.direction}
        onChange={selectDirection}
      />
      <WeightField
        name="deltaKg"
        label="Amount"
        autoFocus
        onChangeText={followTypedSign}
      />
      {isReceipt(values) && (
        <>
          <BagFields weightName="deltaKg" />
          <UnlikelyWeightNotice />
        </>
      )}
      {lot && <StockPreview lot={lot} resultKg={predictResultKg()} />}
      {roastTimes.length > 0 && <ArrivalField roastTimes={roastTimes} />}
      {isReceipt(values) && (
        <ReceiptPriceFields lot={lot} predictedLot={predictedLot} />
      )}
      <SelectField
        name="reason"
        label="Reason"
        options={listOptions(statuses.adjustment)}
        onSelected={followReason}
      />
      <TextField name="note" label="Note" placeholder="Optional" />
    </FormSheet>
  );
}
