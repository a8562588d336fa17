import { isZero } from "@drumside/domain/invoicing/amounts.js";
import { getCreditableQty } from "@drumside/domain/invoicing/balances.js";
import { listCreditableItems } from "@drumside/domain/invoicing/draftCreditNote.js";
import { useFormContext } from "react-hook-form";
import { View } from "react-native";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Field from "../../../components/form/Field.js";
import NumberField from "../../../components/form/NumberField.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import ChoiceRow from "../../transfer/Import/ChoiceRow.js";

const OUTCOME_LABELS = {
  none: "Nothing else",
  returnsToShelf: "Put the coffee back on the shelf",
  billsAgain: "Let me issue a corrected invoice",
};

/** Returns the function that fills in all that is left of each line. */
function useCreditAll(invoice) {
  const { setValue } = useFormContext();
  return function creditAll() {
    for (const { lineId, qty } of listCreditableItems(invoice)) {
      setValue(`quantities.${lineId}`, String(qty), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  };
}

export function CreditLinesCard({ invoice }) {
  const { formatMoney } = useFormat();
  const creditAll = useCreditAll(invoice);
  const { lines, orders } = invoice;
  const getOrderNumber = ({ orderId }) =>
    orders.length > 1 && orders.find(({ id }) => id === orderId).number;
  return (
    <Card
      title="How many"
      accessory={
        <Button
          label="Credit all"
          variant="secondary"
          isCompact
          onPress={creditAll}
        />
      }
    >
      {lines
        .filter((line) => getCreditableQty(invoice, line) > 0)
        .map((line) => (
          <NumberField
            key={line.id}
            name={`quantities.${line.id}`}
            label={joinDetails(line.description, getOrderNumber(line))}
            suffix={`of ${getCreditableQty(invoice, line)} at ${formatMoney(line.unitPrice)}`}
            placeholder="0"
            inputMode="numeric"
          />
        ))}
    </Card>
  );
}

export function OutcomeField({ invoice }) {
  const creditAll = useCreditAll(invoice);
  const outcomes = Object.keys(OUTCOME_LABELS).filter(
    (outcome) => outcome !== "billsAgain" || isZero(invoice.creditedTotal),
  );

  function chooseOutcome(field, outcome) {
    field.onChange(outcome);
    if (outcome === "billsAgain") creditAll();
  }

  return (
    <Field name="outcome" label="And also">
      {(field) => (
        <View role="radiogroup" aria-label="And also">
          {outcomes.map((outcome) => (
            <ChoiceRow
              key={outcome}
              role="radio"
              label={OUTCOME_LABELS[outcome]}
              isChecked={field.value === outcome}
              onPress={() => chooseOutcome(field, outcome)}
            />
          ))}
        </View>
      )}
    </Field>
  );
}
