import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { sumAmounts } from "@drumside/domain/invoicing/amounts.js";
import { groupReadyOrders } from "@drumside/domain/invoicing/readyOrders.js";
import { getCalendarPeriod } from "@drumside/domain/reports/period.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useMemo, useState } from "react";
import Column from "../../../components/Column.js";
import EmptyState from "../../../components/EmptyState.js";
import FormScreen from "../../../components/form/FormScreen.js";
import Notice from "../../../components/Notice.js";
import RecordList from "../../../components/RecordList.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import ConnectionNotice from "../../transfer/ConnectionNotice.js";
import RestoreNotice from "../Overview/RestoreNotice.js";
import TotalRow from "../TotalRow.js";
import { useInvoiceNumbers, useReadyOrders } from "../useInvoiceQueries.js";
import InvoiceDateCard from "./InvoiceDateCard.js";
import RunRow from "./RunRow.js";
import { useIssueForm } from "./useIssueForm.js";

/** Why a group is left out unless the user ticks it, or null. */
function findReasonToWait({ month, orders }, date, roastery, numbers) {
  if (
    numbers?.missingNumbers.length > 0 &&
    orders[0].shippedAt < numbers.restoredAt
  ) {
    return "May be on an invoice that is missing";
  }
  if (month && getCalendarPeriod("month", `${month}-01`).to > date) {
    return "The month is not over";
  }
  const shipDate = getZonedDate(orders.at(-1).shippedAt, roastery);
  return shipDate > date ? "Shipped after the invoice date" : null;
}

export default function InvoiceRunScreen({ navigation }) {
  const records = useRecordSet();
  const roastery = useRoastery();
  const readyOrders = useReadyOrders();
  const { data: numbers } = useInvoiceNumbers();
  const [choicesById, setChoicesById] = useState({});
  const { form, date, previewInvoice } = useIssueForm({
    getOrderLists,
    onIssued(ids) {
      navigation.goBack();
      showToast(`${formatCount(ids.length, "invoice")} issued`);
    },
  });

  const previews = useMemo(
    () =>
      groupReadyOrders({ records, roastery }, readyOrders).map((group) => ({
        ...group,
        ...previewInvoice(group.orders),
        id: group.orders[0].id,
        reasonToWait: findReasonToWait(group, date, roastery, numbers),
      })),
    [records, roastery, readyOrders, previewInvoice, date, numbers],
  );
  const items = previews.map((preview) => {
    const isChosen =
      !preview.problem && (choicesById[preview.id] ?? !preview.reasonToWait);
    const onToggle = () =>
      setChoicesById({ ...choicesById, [preview.id]: !isChosen });
    return { ...preview, isChosen, onToggle };
  });
  const chosenItems = items.filter(({ isChosen }) => isChosen);
  const { isSubmitting: isIssuing, errors } = form.formState;

  function getOrderLists() {
    if (chosenItems.length === 0) {
      throw new Refusal("nothing_chosen", "Tick at least one invoice");
    }
    return chosenItems.map(({ orders }) => orders);
  }

  if (items.length === 0 && !isIssuing) {
    return (
      <StackScreen title="Ready to invoice">
        {errors.root && <Notice tone="amber" message={errors.root.message} />}
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing to invoice"
          message="An order is listed here from when it ships until someone invoices it."
        />
      </StackScreen>
    );
  }

  return (
    <FormScreen
      form={form}
      title="Ready to invoice"
      hasOwnScroll
      summary={
        !isIssuing && (
          <TotalRow
            label="Total"
            amount={sumAmounts(
              chosenItems.map(({ draft }) => draft),
              "grossTotal",
            )}
          />
        )
      }
      submitLabel={
        isIssuing
          ? "Issuing"
          : `Issue ${formatCount(chosenItems.length, "invoice")}`
      }
    >
      <RecordList
        items={items}
        ItemComponent={RunRow}
        header={
          <Column gap={10}>
            <ConnectionNotice activity="Issuing" />
            <RestoreNotice />
            <InvoiceDateCard />
          </Column>
        }
      />
    </FormScreen>
  );
}
