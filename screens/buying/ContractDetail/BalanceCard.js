import { formatCount } from "@drumside/domain/values/formatCount.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import FigureStrip from "../../../components/FigureStrip.js";
import ProgressBar from "../../../components/ProgressBar.js";
import RecordPills from "../../../components/RecordPills.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { spacing } from "../../../theme/index.js";

const formatBags = (bagCount) => formatCount(bagCount, "bag");

export default function BalanceCard({ contract, balance }) {
  const { formatMoney } = useFormat();
  const supplier = useRecord("suppliers", contract.supplierId);
  const { bags, committed } = balance;
  return (
    <Card gap={spacing.small}>
      <AppText variant="overline">{supplier.name}</AppText>
      <AppText variant="cardTitle">{contract.coffee}</AppText>
      <RecordPills record={contract} />
      <ProgressBar
        label="Received"
        fraction={bags.received / contract.bagCount}
      />
      <FigureStrip
        figures={{
          Received: formatBags(bags.received),
          "On its way": formatBags(bags.expected),
          "At the supplier": formatBags(bags.undrawn),
          Committed: committed && formatMoney(committed),
        }}
      />
    </Card>
  );
}
