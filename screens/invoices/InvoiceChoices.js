import { sumAmounts } from "@drumside/domain/invoicing/amounts.js";
import { getDocumentTitle } from "@drumside/domain/invoicing/kinds.js";
import { isEqualDecimal, isPositive } from "@drumside/domain/values/decimal.js";
import { useFormContext } from "react-hook-form";
import Field from "../../components/form/Field.js";
import PagedList from "../../components/PagedList.js";
import { useFormat } from "../../hooks/useFormat.js";
import { joinDetails } from "../../utils/joinDetails.js";
import ChoiceRow from "../transfer/Import/ChoiceRow.js";

/** The form's `invoiceIds`. An `amount` that is their sum follows the choice. */
export default function InvoiceChoices({ invoices }) {
  const { formatMoney, formatCalendarDate } = useFormat();
  const { getValues, setValue } = useFormContext();

  function sumOwed(ids) {
    const chosen = invoices.filter(({ id }) => ids.includes(id));
    const balance = sumAmounts(chosen, "balance");
    return isPositive(balance) ? balance : "0";
  }

  function toggleInvoice({ value, onChange }, id) {
    const ids = value.includes(id)
      ? value.filter((other) => other !== id)
      : [...value, id];
    if (isEqualDecimal(getValues("amount"), sumOwed(value))) {
      setValue("amount", sumOwed(ids), { shouldDirty: true });
    }
    onChange(ids);
  }

  return (
    <Field
      name="invoiceIds"
      label="For"
      hint="The oldest invoice is paid first."
    >
      {(field) => (
        <PagedList
          items={invoices}
          renderRow={(invoice) => (
            <ChoiceRow
              key={invoice.id}
              role="checkbox"
              label={joinDetails(
                getDocumentTitle(invoice),
                formatCalendarDate(invoice.date),
                formatMoney(invoice.balance),
              )}
              isChecked={field.value.includes(invoice.id)}
              onPress={() => toggleInvoice(field, invoice.id)}
            />
          )}
        />
      )}
    </Field>
  );
}
