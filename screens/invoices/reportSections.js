import { isZero } from "@drumside/domain/invoicing/amounts.js";
import { AGE_BANDS } from "@drumside/domain/invoicing/balances.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import DetailList from "../../components/DetailList.js";
import FigureStrip from "../../components/FigureStrip.js";
import ValueCard from "../../components/ValueCard.js";
import { useFormat } from "../../hooks/useFormat.js";

function AgeList({ amounts }) {
  const { formatMoney } = useFormat();
  const entries = AGE_BANDS.filter(({ field }) => !isZero(amounts[field])).map(
    ({ field, label }) => [label, formatMoney(amounts[field])],
  );
  return <DetailList details={Object.fromEntries(entries)} />;
}

function OwedSummary({ totals }) {
  const { formatMoney } = useFormat();
  return (
    <Card>
      <FigureStrip
        figures={{ "Owed at the end of the period": formatMoney(totals.total) }}
      />
      <AgeList amounts={totals} />
    </Card>
  );
}

const OwedCard = memo(function OwedCard({ item }) {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { customerId, customerName, total } = item;
  return (
    <ValueCard
      title={customerName}
      value={formatMoney(total)}
      onPress={() => navigation.navigate("CustomerAccount", { customerId })}
    >
      <AgeList amounts={item} />
    </ValueCard>
  );
});

function TaxSummary({ totals }) {
  const { formatMoney } = useFormat();
  return (
    <Card>
      <FigureStrip
        figures={{
          "Before tax": formatMoney(totals.net),
          Tax: formatMoney(totals.tax),
        }}
      />
      <AppText variant="secondary">
        Invoices less credit notes, by their dates, paid or not.
      </AppText>
    </Card>
  );
}

const TaxCard = memo(function TaxCard({ item: { label, net, tax } }) {
  const { formatMoney } = useFormat();
  return (
    <ValueCard title={label} value={formatMoney(tax)}>
      <AppText variant="secondary">{`On ${formatMoney(net)}`}</AppText>
    </ValueCard>
  );
});

/** The sections that Reports gains once invoicing is set up. */
export const INVOICE_REPORT_SECTIONS = {
  owed: {
    label: "Owed",
    Summary: OwedSummary,
    table: { reportName: "owed-by-age", RowCard: OwedCard },
    emptyState: {
      icon: "wallet-outline",
      title: "Nothing was owed",
      message: "Every invoice was settled by the end of this period.",
    },
  },
  tax: {
    label: "Tax",
    Summary: TaxSummary,
    table: { reportName: "tax-by-rate", RowCard: TaxCard },
    emptyState: {
      icon: "calculator-outline",
      title: "No invoices in this period",
      message: "An invoice counts on its own date. Try another period.",
    },
  },
};
