import { isSoldInBags } from "@drumside/domain/bagging/productFields.js";
import {
  buildPickList,
  previewPacking,
  summarizePreview,
} from "@drumside/domain/packing/pickList.js";
import { getStockProductId } from "@drumside/domain/products/coffee.js";
import {
  formatQuantity,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import { shiftTime } from "@drumside/domain/values/dates.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useDeferredValue, useState } from "react";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import EmptyState from "../../../components/EmptyState.js";
import ListRow from "../../../components/ListRow.js";
import PagedList from "../../../components/PagedList.js";
import RecordList from "../../../components/RecordList.js";
import { useRecordState } from "../../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { spacing } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import OrderRow from "../../orders/OrderList/OrderRow.js";
import ShipAllButton from "../../orders/ShipAllButton.js";
import DrawList from "../DrawList.js";
import { usePackingOrders } from "./usePackingOrders.js";

const FIRST_ROW_COUNT = 20;
const QUARTER_HOUR_MS = 15 * 60 * 1000;

/** The last instant of the quarter hour of `now`: a stable cache key, on the same date in every zone. */
function getPreviewTime(now) {
  const elapsedMs = Date.parse(now) % QUARTER_HOUR_MS;
  return shiftTime(now, QUARTER_HOUR_MS - 1 - elapsedMs);
}

function describePick(qty, readyQty) {
  if (readyQty === 0) return `Fill ${qty}`;
  if (readyQty === qty) return `Take ${qty} from the shelf`;
  return `Take ${readyQty} from the shelf, fill ${qty - readyQty}`;
}

function PickRow({ product, grind, qty, readyQty, orderCount, showsSplit }) {
  return (
    <ListRow
      title={getProductLabel(product)}
      subtitle={joinDetails(grind, formatCount(orderCount, "order"))}
      value={
        isSoldInBags(product)
          ? formatCount(qty, "bag")
          : formatQuantity(qty, product)
      }
    >
      {showsSplit && isSoldInBags(product) && (
        <AppText>{describePick(qty, readyQty)}</AppText>
      )}
    </ListRow>
  );
}

function collectFirstCoffeeIds(records, orders) {
  const rows = buildPickList(records, orders).slice(0, FIRST_ROW_COUNT);
  return new Set(rows.map(({ product }) => getStockProductId(product)));
}

function PickList({ orders }) {
  const { records, derive } = useRecordState();
  // The coffees of the first rows are painted before the others are allocated.
  const isComplete = useDeferredValue(true, false);
  const options = {
    at: getPreviewTime(useEngine().getServerTime()),
    roastery: useRoastery(),
    coffeeIds: isComplete ? undefined : collectFirstCoffeeIds(records, orders),
  };
  const { allocations } = previewPacking(records, orders, options, derive);
  const rows = buildPickList(records, orders, allocations).flatMap(
    ({ product, grinds }) => grinds.map((row) => ({ ...row, product })),
  );
  const draws = isComplete
    ? summarizePreview(records, allocations, options)
    : [];
  const showsSplit = rows.some(({ readyQty }) => readyQty > 0);
  return (
    <Column>
      <PagedList
        items={rows}
        initialRowCount={FIRST_ROW_COUNT}
        renderRow={(row) => (
          <PickRow
            key={row.product.id + row.grind}
            {...row}
            showsSplit={showsSplit}
          />
        )}
      />
      {draws.length > 0 && <AppText variant="overline">Take from</AppText>}
      <DrawList draws={draws} />
    </Column>
  );
}

function PickListCard({ orders }) {
  const [isExpanded, setIsExpanded] = useState(true);
  const toggle = (
    <Button
      label={isExpanded ? "Hide" : "Show"}
      variant="text"
      isCompact
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Card
      role="group"
      aria-label="Pick list"
      title="Pick list"
      accessory={toggle}
      gap={spacing.tiny}
    >
      {isExpanded && <PickList orders={orders} />}
    </Card>
  );
}

export default function PackSection({ dueBy }) {
  const { unpackedOrders, packedOrders } = usePackingOrders(dueBy);
  return (
    <RecordList
      items={[...unpackedOrders, ...packedOrders]}
      ItemComponent={OrderRow}
      header={
        unpackedOrders.length > 0 ? (
          <PickListCard orders={unpackedOrders} />
        ) : null
      }
      footer={<ShipAllButton packedOrders={packedOrders} />}
      empty={
        <EmptyState
          icon="cube-outline"
          title="Nothing to pack"
          message="Confirmed orders that are due by this day appear here."
        />
      }
    />
  );
}
