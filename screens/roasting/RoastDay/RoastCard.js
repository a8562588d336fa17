import { startRoast } from "@drumside/domain/production/stateCommands.js";
import { sumKg } from "@drumside/domain/production/weights.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import IconButton from "../../../components/IconButton.js";
import Pill from "../../../components/Pill.js";
import RecordPills from "../../../components/RecordPills.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord, useRecordSet } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { presets, spacing, statuses } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import LossPill from "../LossPill.js";
import ProductionOrderSheet from "../ProductionOrderSheet.js";
import { useProductLabel } from "../useProductLabel.js";
import WeightTable from "../WeightTable.js";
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
  const { formatDate, formatWeight } = useFormat();
  const records = useRecordSet();
  const title = useProductLabel(productId);
  const batch = useRecord("roastedStock", batchId);
  if (batch) {
    return (
      <BatchCard batch={batch} kg={batch.roastedKg}>
        <Pill {...statuses.production.done} />
        <LossPill roast={batch} />
      </BatchCard>
    );
  }

  const rows = inputs.map(({ lotId, kg }) => ({
    label: records.get("lots", lotId).code,
    kg,
  }));
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      accessory={<Pill {...statuses.production[state]} />}
      gap={spacing.small}
    >
      <AppText variant="secondary">
        {joinDetails(formatDate(roastDate), `Target ${formatWeight(targetKg)}`)}
      </AppText>
      {rows.length > 0 && (
        <WeightTable
          rows={[
            ...rows,
            { label: "Green in", kg: sumKg(inputs), isTotal: true },
          ]}
        />
      )}
      <RecordPills record={productionOrder} />
      {state !== "done" && <RoastActions productionOrder={productionOrder} />}
    </Card>
  );
}

export default memo(RoastCard);
