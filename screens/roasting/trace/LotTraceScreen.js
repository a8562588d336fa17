import { buildLotTrace } from "@drumside/domain/trace/lotTrace.js";
import Column from "../../../components/Column.js";
import EmptyState from "../../../components/EmptyState.js";
import RecordList from "../../../components/RecordList.js";
import RowsCard from "../../../components/RowsCard.js";
import { useRecord } from "../../../hooks/useRecords.js";
import LotLinkCard from "../../quality/LotLinkCard.js";
import BatchLinkRow from "../BatchLinkRow.js";
import BalanceCard from "./BalanceCard.js";
import RecipientFigures from "./RecipientFigures.js";
import TracedCustomerCard from "./TracedCustomerCard.js";
import TraceScreen from "./TraceScreen.js";

function TraceOverview({
  trace: { lot, batches, blends, customers, balance },
}) {
  return (
    <Column gap={10}>
      <LotLinkCard lotId={lot.id} />
      {customers.length > 0 && <RecipientFigures customers={customers} />}
      <BalanceCard lot={lot} balance={balance} />
      <RowsCard
        title="Green used in batches"
        items={batches}
        renderRow={({ batch, greenKg }) => (
          <BatchLinkRow key={batch.id} batch={batch} kg={greenKg} />
        )}
      />
      <RowsCard
        title="Mixed into blends"
        hint="The lot's share, by roasted weight."
        items={blends}
        renderRow={({ batch, lotKg }) => (
          <BatchLinkRow key={batch.id} batch={batch} kg={lotKg} />
        )}
      />
    </Column>
  );
}

export default function LotTraceScreen({ route }) {
  const { lotId } = route.params;
  const code = useRecord("lots", lotId)?.code ?? "a lot";
  return (
    <TraceScreen
      title={`Trace ${code}`}
      kind="lots"
      id={lotId}
      buildTrace={buildLotTrace}
    >
      {(trace) => (
        <RecordList
          items={trace.customers}
          ItemComponent={TracedCustomerCard}
          header={<TraceOverview trace={trace} />}
          empty={
            <EmptyState
              icon="people-outline"
              title="No customers yet"
              message="They appear once an order is packed from a batch of this lot."
            />
          }
        />
      )}
    </TraceScreen>
  );
}
