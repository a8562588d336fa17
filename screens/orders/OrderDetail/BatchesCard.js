import { acceptUntraced } from "@drumside/domain/orders/batchCommands.js";
import {
  getUntracedKg,
  hasOpenUntracedWeight,
  isAtStep,
  isUntraced,
} from "@drumside/domain/orders/orderState.js";
import { keepsRoastedStock } from "@drumside/domain/packing/draws.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord, useRecordSet } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { spacing } from "../../../theme/index.js";
import AllocationPill from "../../roasting/AllocationPill.js";
import BatchLinkRow from "../../roasting/BatchLinkRow.js";
import UntracedNotice from "../../roasting/UntracedNotice.js";
import PackingCard from "../packing/PackingCard.js";
import StateBatchesSheet from "../packing/StateBatchesSheet.js";

function AllocationRow({ allocations }) {
  const { formatWeight } = useFormat();
  const [{ batchId, isStated }] = allocations;
  const batch = useRecord("roastedStock", batchId);
  const kg = sumKg(allocations);
  if (!batch) {
    return (
      <ListRow
        title="An older batch"
        subtitle="The trace shows it"
        value={formatWeight(kg)}
      />
    );
  }
  return (
    <BatchLinkRow batch={batch} kg={kg}>
      <AllocationPill isStated={isStated} />
    </BatchLinkRow>
  );
}

function CoffeeAllocations({ order, productId, allocations }) {
  const openSheet = useSheet();
  const product = useRecord("products", productId);
  const untracedKg = sumKg(allocations.filter(isUntraced));
  const groups = groupBy(
    allocations.filter((item) => !isUntraced(item)),
    ({ batchId, isStated }) => `${batchId} ${isStated}`,
  );
  return (
    <Column gap={spacing.small}>
      {groups.size > 0 && (
        <DividedList>
          {[...groups].map(([key, items]) => (
            <AllocationRow key={key} allocations={items} />
          ))}
        </DividedList>
      )}
      {isPositive(untracedKg) && (
        <UntracedNotice
          productId={productId}
          kg={untracedKg}
          isAccepted={!hasOpenUntracedWeight(order)}
        />
      )}
      <Button
        label="Choose batches"
        aria-label={`Choose batches of ${product?.name}`}
        variant="text"
        isCompact
        onPress={() => {
          openSheet(StateBatchesSheet, { orderId: order.id, productId });
        }}
      />
    </Column>
  );
}

export default function BatchesCard({ order }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const records = useRecordSet();
  if (isAtStep(order, "picking")) return <PackingCard order={order} />;
  const coffees = [
    ...groupBy(order.allocations, ({ productId }) => productId),
  ].filter(
    ([productId, allocations]) =>
      !allocations.every(isUntraced) || keepsRoastedStock(records, productId),
  );
  if (coffees.length === 0) return null;
  return (
    <Card role="group" aria-label="Packed from" title="Packed from">
      {coffees.map(([productId, allocations]) => (
        <CoffeeAllocations
          key={productId}
          order={order}
          productId={productId}
          allocations={allocations}
        />
      ))}
      {hasOpenUntracedWeight(order) && (
        <Button
          label="Accept as untraced"
          variant="secondary"
          isCompact
          onPress={() =>
            engine.submitChange(acceptUntraced, {
              id: order.id,
              kg: getUntracedKg(order),
            })
          }
        />
      )}
      <Button
        label="Trace to green lots"
        icon="git-branch-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate("OrderTrace", { orderId: order.id })}
      />
    </Card>
  );
}
