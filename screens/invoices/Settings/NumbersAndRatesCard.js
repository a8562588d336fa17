import { formatCount } from "@drumside/domain/values/formatCount.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useInvoiceNumbers } from "../useInvoiceQueries.js";
import NumbersSheet from "./NumbersSheet.js";
import TaxRateSheet, { lacksRate } from "./TaxRateSheet.js";

export default function NumbersAndRatesCard() {
  const openSheet = useSheet();
  const { data: numbers, isError, refetch } = useInvoiceNumbers();
  const unratedCount = useRecords("products").filter(lacksRate).length;
  const pendingText = isError ? "This needs a connection" : "Loading";

  async function editNumbers() {
    await openSheet(NumbersSheet, { numbers });
    refetch();
  }

  return (
    <Card>
      <DividedList>
        <ListRow
          icon="list-outline"
          title="Next numbers"
          subtitle={
            numbers
              ? `${numbers.invoiceNumber} and ${numbers.creditNoteNumber}`
              : pendingText
          }
          onPress={numbers && editNumbers}
        />
        <ListRow
          icon="pricetag-outline"
          title="Tax rates"
          subtitle={
            unratedCount > 0
              ? `${formatCount(unratedCount, "product")} without a rate`
              : "Each product has its rate. Change it on the product."
          }
          onPress={unratedCount > 0 ? () => openSheet(TaxRateSheet) : undefined}
        />
      </DividedList>
    </Card>
  );
}
