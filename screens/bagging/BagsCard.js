import {
  describeBags,
  getPackLabel,
  listPacks,
  wasBagged,
} from "@drumside/domain/bagging/packs.js";
import { getGrindLabel } from "@drumside/domain/orders/orderLines.js";
import { getBagKey, getLooseKg } from "@drumside/domain/shelf/bags.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import ListRow from "../../components/ListRow.js";
import { useHasFeature } from "../../hooks/useFeatures.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import { spacing, statuses } from "../../theme/index.js";
import BagActionsSheet from "./BagActionsSheet.js";
import BagLabelsSheet from "./BagLabelsSheet.js";
import BagSheet from "./BagSheet.js";

function BagRow({ batchId, bags, isEditable }) {
  const records = useRecordSet();
  const openSheet = useSheet();
  const { productId, grind, qty } = bags;

  async function chooseAction() {
    const title = describeBags(records, bags);
    const action = await openSheet(BagActionsSheet, { title });
    if (action === "printLabels") {
      openSheet(BagLabelsSheet, { bags: { batchId, productId, grind, qty } });
    } else if (action) {
      const bag = { productId, grind };
      openSheet(BagSheet, { commandName: action, batchId, bag });
    }
  }

  return (
    <ListRow
      title={getPackLabel(records.get("products", productId))}
      subtitle={getGrindLabel(bags)}
      value={formatCount(qty, "bag")}
      onPress={isEditable ? chooseAction : undefined}
    />
  );
}

/** A batch's bags and loose coffee. Until it is first bagged, only the Bag button. */
export default function BagsCard({ batch, isEditable }) {
  const { formatWeight } = useFormat();
  const openSheet = useSheet();
  const looseKg = getLooseKg(batch);
  const hasBags = useHasFeature("bags");
  const canEdit =
    listPacks(useRecordSet(), batch.productId).some(
      ({ isArchived }) => !isArchived,
    ) &&
    isEditable &&
    hasBags;

  const renderButton = (commandName, buttonProps) => (
    <Button
      isCompact
      {...buttonProps}
      onPress={() => {
        openSheet(BagSheet, { commandName, batchId: batch.id });
      }}
    />
  );
  const bagButton =
    canEdit &&
    isPositive(looseKg) &&
    renderButton("bagBatch", {
      label: "Bag",
      icon: statuses.batchEvent.bagged.icon,
      variant: "secondary",
    });

  if (batch.bags.length === 0 && !(canEdit && wasBagged(batch))) {
    return bagButton;
  }
  return (
    <Card role="group" aria-label="Bags" title="Bags" gap={spacing.small}>
      <DividedList>
        {batch.bags.map((bags) => (
          <BagRow
            key={getBagKey(bags)}
            batchId={batch.id}
            bags={bags}
            isEditable={isEditable}
          />
        ))}
        <ListRow title="Loose" value={formatWeight(looseKg)} />
      </DividedList>
      {bagButton}
      {batch.bags.length === 0 &&
        renderButton("countBags", { label: "Count bags", variant: "text" })}
    </Card>
  );
}
