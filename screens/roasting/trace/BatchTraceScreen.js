import {
  buildBatchTrace,
  buildCachedBatchTrace,
} from "@drumside/domain/trace/batchTrace.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import DividedList from "../../../components/DividedList.js";
import EmptyState from "../../../components/EmptyState.js";
import RecordList from "../../../components/RecordList.js";
import RowsCard from "../../../components/RowsCard.js";
import { useRecord, useRecordSet } from "../../../hooks/useRecords.js";
import BatchLinkRow from "../BatchLinkRow.js";
import RecipientFigures from "./RecipientFigures.js";
import TracedCustomerCard from "./TracedCustomerCard.js";
import TraceScreen from "./TraceScreen.js";

export default function BatchTraceScreen({ route }) {
  const { batchId } = route.params;
  const records = useRecordSet();
  const cachedBatch = useRecord("roastedStock", batchId);
  const number = cachedBatch?.number ?? "a batch";
  return (
    <TraceScreen
      title={`Trace ${number}`}
      kind="roastedStock"
      id={batchId}
      buildTrace={buildBatchTrace}
      buildCachedTrace={
        cachedBatch && (() => buildCachedBatchTrace(records, cachedBatch))
      }
    >
      {({ batch, blends, origins, customers }) => (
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
              <RowsCard
                title="Mixed from"
                items={origins.filter((origin) => origin.batch)}
                renderRow={(origin) => (
                  <BatchLinkRow
                    key={origin.batchId}
                    batch={origin.batch}
                    kg={origin.kg}
                  />
                )}
              />
              <RowsCard
                title="Mixed into"
                hint="With their whole weight. Their customers are included."
                items={blends}
                renderRow={(blend) => (
                  <BatchLinkRow
                    key={blend.id}
                    batch={blend}
                    kg={blend.roastedKg}
                  />
                )}
              />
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
