import { startRoast } from "@drumside/domain/planning/stateCommands.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import DividedList from "../../../components/DividedList.js";
import FigureStrip from "../../../components/FigureStrip.js";
import IconButton from "../../../components/IconButton.js";
import Pill from "../../../components/Pill.js";
import RecordPills from "../../../components/RecordPills.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useEngine, useWorkspace } from "../../../hooks/useWorkspace.js";
import { presets, statuses } from "../../../theme/index.js";
import FailedChanges from "../../sync/FailedChanges.js";
import LossPill from "../LossPill.js";
import LotLinkRow from "../LotLinkRow.js";
import ProductionOrderSheet from "../ProductionOrderSheet.js";
import { useCoffeeLabel } from "../useCoffeeLabel.js";
import { useLoadPosition } from "../useLoadPosition.js";
import BatchCard from "./BatchCard.js";

function RoastActions({ productionOrder }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const openSheet = useSheet();
  const { id, productId, targetKg, state } = productionOrder;
  return (
    <Row>
      <IconButton
        icon="create-outline"
        label="Move, change or drop"
        onPress={() =>
          openSheet(ProductionOrderSheet, { productionOrderId: id })
        }
      />
      {state === "planned" && (
        <Button
          label="Start"
          variant="secondary"
          isCompact
          onPress={() =>
            engine.submitChange(startRoast, { id, productId, targetKg })
          }
          style={presets.grow}
        />
      )}
      <Button
        label="Record"
        isCompact
        onPress={() =>
          navigation.navigate("RoastEditor", { productionOrderId: id })
        }
        style={presets.grow}
      />
    </Row>
  );
}

function RoastCard({ item: productionOrder }) {
  const { productId, batchId, state, roastDate, targetKg, inputs } =
    productionOrder;
  const { today, formatDate, formatWeight } = useFormat();
  const title = useCoffeeLabel(productId);
  const batch = useRecord("roastedStock", batchId);
  const position = useLoadPosition(productionOrder);
  const hasFailed = useWorkspace(({ failedIds }) =>
    failedIds.has(productionOrder.id),
  );
  if (batch) {
    return (
      <BatchCard batch={batch} kg={batch.roastedKg}>
        <LossPill roast={batch} />
      </BatchCard>
    );
  }

  // Recording the load afresh would leave its typed weights in the failed change.
  if (hasFailed) {
    return (
      <Column>
        <FailedChanges recordId={productionOrder.id} />
      </Column>
    );
  }
  const isActive = state !== "done";
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      accessory={
        state === "planned" ? (
          <AppText variant="secondary">{formatDate(roastDate)}</AppText>
        ) : (
          <Pill {...statuses.production[state]} />
        )
      }
    >
      <FigureStrip
        figures={{
          "Green in": inputs.length > 0 && formatWeight(sumKg(inputs)),
          Target: formatWeight(targetKg),
        }}
      />
      {inputs.length > 0 && (
        <DividedList>
          {inputs.map((input) => (
            <LotLinkRow key={input.lotId} {...input} detail="" />
          ))}
        </DividedList>
      )}
      <RecordPills record={productionOrder}>
        {position && <Pill {...position} />}
        {isActive && roastDate < today && <Pill {...statuses.due.late} />}
      </RecordPills>
      {isActive && <RoastActions productionOrder={productionOrder} />}
    </Card>
  );
}

export default memo(RoastCard);
