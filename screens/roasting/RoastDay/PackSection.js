import { buildPickList } from "@drumside/domain/packing/pickList.js";
import {
  formatQuantity,
  getProductLabel,
  isSoldLoose,
} from "@drumside/domain/products/product.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import EmptyState from "../../../components/EmptyState.js";
import ListRow from "../../../components/ListRow.js";
import PagedList from "../../../components/PagedList.js";
import RecordList from "../../../components/RecordList.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { spacing } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import OrderRow from "../../orders/OrderList/OrderRow.js";
import ShipAllButton from "../../orders/ShipAllButton.js";
import { usePackingOrders } from "./usePackingOrders.js";

function PickRow({ product, grind, qty, orderCount }) {
  return (
    <ListRow
      title={getProductLabel(product)}
      subtitle={joinDetails(grind, formatCount(orderCount, "order"))}
      value={
        isSoldLoose(product)
          ? formatQuantity(qty, product)
          : formatCount(qty, "bag")
      }
    />
  );
}

function PickListCard({ pickList }) {
  const [isExpanded, setIsExpanded] = useState(true);
  const rows = pickList.flatMap(({ product, grinds }) =>
    grinds.map((row) => ({ ...row, product })),
  );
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
      {isExpanded && (
        <PagedList
          items={rows}
          initialRowCount={20}
          renderRow={(row) => (
            <PickRow key={row.product.id + row.grind} {...row} />
          )}
        />
      )}
    </Card>
  );
}

export default function PackSection({ dueBy }) {
  const { unpackedOrders, packedOrders } = usePackingOrders(dueBy);
  const pickList = buildPickList(useRecordSet(), unpackedOrders);
  return (
    <RecordList
      items={[...unpackedOrders, ...packedOrders]}
      ItemComponent={OrderRow}
      header={pickList.length > 0 ? <PickListCard pickList={pickList} /> : null}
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
