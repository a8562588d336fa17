import { getContractBalance } from "@drumside/domain/buying/contractBalance.js";
import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import Column from "../../components/Column.js";
import MenuRow from "../../components/MenuRow.js";
import ProgressBar from "../../components/ProgressBar.js";
import RecordPills from "../../components/RecordPills.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { spacing } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";

export default function ContractRow({ contract }) {
  const { formatCalendarDate } = useFormat();
  const records = useRecordSet();
  const { bags } = getContractBalance(records, contract);
  const { id: contractId, code, coffee, bagCount, drawBy } = contract;
  const supplier = records.get("suppliers", contract.supplierId);
  return (
    <MenuRow
      title={coffee}
      subtitle={joinDetails(code, supplier.name)}
      routeName="ContractDetail"
      params={{ contractId }}
    >
      <Column gap={spacing.tiny} style={styles.progress}>
        <ProgressBar label="Received" fraction={bags.received / bagCount} />
        <AppText variant="secondary">
          {joinDetails(
            `${bags.received} of ${bagCount} bags received`,
            drawBy && `Draw by ${formatCalendarDate(drawBy)}`,
          )}
        </AppText>
      </Column>
      <RecordPills record={contract} />
    </MenuRow>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.small },
});
