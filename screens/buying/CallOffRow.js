import { getBagsKg } from "@drumside/domain/buying/contractBalance.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { StyleSheet } from "react-native";
import Button from "../../components/Button.js";
import ListRow from "../../components/ListRow.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import { spacing, statuses } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";
import CallOffSheet from "./CallOffSheet.js";
import ReceiveSheet from "./ReceiveSheet.js";

/** An expected delivery, which can be received or changed. */
export default function CallOffRow({ callOff }) {
  const { id: callOffId, bagCount, expectedDate } = callOff;
  const openSheet = useSheet();
  const { formatDate, formatWeight, today } = useFormat();
  const contract = useRecord("contracts", callOff.contractId);
  const bags = `${formatCount(bagCount, "bag")} of ${contract.code}`;
  return (
    <ListRow
      title={bags}
      subtitle={joinDetails(
        contract.coffee,
        formatWeight(getBagsKg(contract, bagCount)),
      )}
      value={expectedDate ? formatDate(expectedDate) : "No date"}
    >
      <RecordPills record={callOff}>
        {expectedDate && expectedDate < today && (
          <Pill {...statuses.callOff.late} />
        )}
      </RecordPills>
      <Row isWrapping style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          label="Receive"
          aria-label={`Receive ${bags}`}
          onPress={() => {
            openSheet(ReceiveSheet, { callOffId });
          }}
        />
        <Button
          isCompact
          variant="text"
          label="Change"
          aria-label={`Change ${bags}`}
          onPress={() => {
            openSheet(CallOffSheet, { callOffId });
          }}
        />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.small },
});
