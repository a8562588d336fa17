import { sumKgBy } from "@drumside/domain/production/weights.js";
import { useState } from "react";
import Button from "../../../components/Button.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import OrderLinkRow from "../OrderLinkRow.js";
import RowsCard from "../RowsCard.js";

/** The orders behind a plan row, collapsed at first. */
export default function DemandList({ demand }) {
  const { formatWeight } = useFormat();
  const records = useRecordSet();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        label={isExpanded ? "Hide the orders" : "Show the orders"}
        variant="text"
        isCompact
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <RowsCard
          items={sumKgBy(demand, "orderId")}
          renderRow={({ orderId, kg }) => (
            <OrderLinkRow
              key={orderId}
              order={records.get("orders", orderId)}
              value={formatWeight(kg)}
            />
          )}
        />
      )}
    </>
  );
}
