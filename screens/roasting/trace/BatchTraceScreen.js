import { buildBatchTrace } from "@drumside/domain/trace/batchTrace.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import DividedList from "../../../components/DividedList.js";
import EmptyState from "../../../components/EmptyState.js";
import RecordList from "../../../components/RecordList.js";
import { useRecord } from "../../../hooks/useRecords.js";
import BatchLinkRow from "../BatchLinkRow.js";
import RecipientFigures from "./RecipientFigures.js";
import TracedCustomerCard from "./TracedCustomerCard.js";
import TraceScreen from "./TraceScreen.js";

export default function BatchTraceScreen({ route }) {
  const { batchId } = route.params;
  const number = useRecord("roastedStock", batchId)?.number ?? "a batch";
  return (
    <TraceScreen
      title={`Trace ${number}`}
      kind="roastedStock"
      id={batchId}
      buildTrace={buildBatchTrace}
    >
      {({ batch, customers }) => (
        <RecordList
          items={customers}
          ItemComponent={TracedCustomerCard}
          header={
            <Column gap={10}>
              <Card>
                <DividedList>
                  <BatchLinkRow batch={batch} kg={batch.roastedKg} />
                </DividedList>
              </Card>
              {customers.length > 0 && (
                <RecipientFigures customers={customers} />
              )}
            </Column>
          }
          empty={
            <EmptyState
              icon="people-outline"
              title="No customers yet"
              message="They appear once an order is packed from this batch."
            />
          }
        />
      )}
    </TraceScreen>
  );
}
