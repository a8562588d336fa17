import { getProductLabel } from "@drumside/domain/products/product.js";
import { getBatchOrigin } from "@drumside/domain/shelf/batch.js";
import { buildOrderTrace } from "@drumside/domain/trace/orderTrace.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import EmptyState from "../../../components/EmptyState.js";
import Notice from "../../../components/Notice.js";
import ScrollColumn from "../../../components/screen/ScrollColumn.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { spacing } from "../../../theme/index.js";
import AllocationPill from "../AllocationPill.js";
import BatchLinkRow from "../BatchLinkRow.js";
import LotLinkRow from "../LotLinkRow.js";
import OrderLinkRow from "../OrderLinkRow.js";
import UntracedNotice from "../UntracedNotice.js";
import TraceScreen from "./TraceScreen.js";

function LotShares({ lots }) {
  if (lots.length === 0) {
    return <Notice message="An opening batch has no green lots on record." />;
  }
  return (
    <>
      <AppText variant="overline">Roasted from</AppText>
      <DividedList>
        {lots.map(({ lot, kg }) => (
          <LotLinkRow key={lot.id} lotId={lot.id} kg={kg} />
        ))}
      </DividedList>
    </>
  );
}

function BlendOrigins({ origins }) {
  return (
    <>
      <AppText variant="overline">Mixed from</AppText>
      <DividedList>
        {origins.map(({ batch, kg, lots }) => (
          <BatchLinkRow key={batch.id} batch={batch} kg={kg}>
            <AppText variant="secondary">
              {lots.map(({ lot }) => lot.code).join(", ") || "Opening batch"}
            </AppText>
          </BatchLinkRow>
        ))}
      </DividedList>
    </>
  );
}

function AllocationCard({
  row: { product, batch, kg, isStated, origins, lots },
}) {
  return (
    <Card title={getProductLabel(product)} gap={spacing.small}>
      {batch ? (
        <BatchLinkRow batch={batch} kg={kg}>
          <AllocationPill isStated={isStated} />
        </BatchLinkRow>
      ) : (
        <UntracedNotice productId={product.id} kg={kg} />
      )}
      {batch && getBatchOrigin(batch) === "mixed" && (
        <BlendOrigins origins={origins} />
      )}
      {batch && <LotShares lots={lots} />}
    </Card>
  );
}

export default function OrderTraceScreen({ route }) {
  const { orderId } = route.params;
  const order = useRecord("orders", orderId);
  return (
    <TraceScreen
      title={`Trace ${order?.number ?? "an order"}`}
      kind="orders"
      id={orderId}
      buildTrace={buildOrderTrace}
    >
      {({ rows }) => (
        <ScrollColumn>
          {order && (
            <Card>
              <DividedList>
                <OrderLinkRow icon="receipt-outline" order={order} />
              </DividedList>
            </Card>
          )}
          {rows.length === 0 && (
            <EmptyState
              icon="git-branch-outline"
              title="Nothing to trace"
              message="An order gets its batches when it is packed."
            />
          )}
          {rows.map((row, index) => (
            <AllocationCard key={index} row={row} />
          ))}
        </ScrollColumn>
      )}
    </TraceScreen>
  );
}
