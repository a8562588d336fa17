import {
  findReceipt,
  undoReceiveCallOff,
} from "@drumside/domain/buying/receiveCallOff.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Column from "../../../components/Column.js";
import IconButton from "../../../components/IconButton.js";
import ListRow from "../../../components/ListRow.js";
import RecordPills from "../../../components/RecordPills.js";
import Row from "../../../components/Row.js";
import RowsCard from "../../../components/RowsCard.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet, useRecordsWhere } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { presets } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import CorrectCostSheet from "../../inventory/cost/CorrectCostSheet.js";

function ReceivedRow({ callOff }) {
  const engine = useEngine();
  const openSheet = useSheet();
  const askConfirmation = useConfirm();
  const format = useFormat();
  const records = useRecordSet();
  const { id, lotId, receiptId: eventId, bagCount } = callOff;
  const { at, kg, costPerKg } = findReceipt(records, callOff);
  const { code } = records.get("lots", lotId);
  const title = `${formatCount(bagCount, "bag")}, ${format.formatWeight(kg)}`;

  async function undoReceipt() {
    const isConfirmed = await askConfirmation({
      icon: "arrow-undo-outline",
      title: "Void this receipt?",
      message: `${format.formatWeight(kg)} leave ${code} as if they had never come, and the bags are on their way again.`,
      confirmLabel: "Yes, void it",
    });
    if (isConfirmed) await engine.submitChange(undoReceiveCallOff, { id });
  }

  return (
    <Row>
      <Column style={presets.fill}>
        <ListRow
          title={title}
          subtitle={joinDetails(
            format.formatTimestampDate(at),
            code,
            costPerKg ? format.formatPricePerWeight(costPerKg) : "No price",
          )}
          onPress={() => {
            openSheet(CorrectCostSheet, { lotId, eventId });
          }}
        >
          <RecordPills record={callOff} />
        </ListRow>
      </Column>
      <IconButton
        isFlat
        icon="arrow-undo-outline"
        label={`Void ${title}`}
        onPress={undoReceipt}
      />
    </Row>
  );
}

export default function ReceivedCard({ contractId }) {
  const callOffs = useRecordsWhere("callOffs", "contractId", contractId);
  return (
    <RowsCard
      title="Received"
      items={callOffs.filter(({ state }) => state === "received")}
      renderRow={(callOff) => (
        <ReceivedRow key={callOff.id} callOff={callOff} />
      )}
    />
  );
}
