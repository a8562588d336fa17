import { isUntraced } from "@drumside/domain/orders/orderState.js";
import { sumKgBy } from "@drumside/domain/values/kg.js";
import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import BatchLinkRow from "../../roasting/BatchLinkRow.js";
import UntracedNotice from "../../roasting/UntracedNotice.js";

function AllocationRow({ batchId, kg }) {
  const { formatWeight } = useFormat();
  const batch = useRecord("roastedStock", batchId);
  if (batch) return <BatchLinkRow batch={batch} kg={kg} />;
  return (
    <ListRow
      title="An older batch"
      subtitle="The trace shows it"
      value={formatWeight(kg)}
    />
  );
}

export default function BatchesCard({ order: { id: orderId, allocations } }) {
  const navigation = useNavigation();
  if (allocations.length === 0) return null;
  const traced = sumKgBy(allocations, "batchId").filter(
    (item) => !isUntraced(item),
  );
  const untraced = sumKgBy(allocations.filter(isUntraced), "productId");
  return (
    <Card role="group" aria-label="Packed from" title="Packed from">
      <DividedList>
        {traced.map((item) => (
          <AllocationRow key={item.batchId} {...item} />
        ))}
      </DividedList>
      {untraced.map((item) => (
        <UntracedNotice key={item.productId} {...item} />
      ))}
      <Button
        label="Trace to green lots"
        icon="git-branch-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate("OrderTrace", { orderId })}
      />
    </Card>
  );
}
