import { getContractBalance } from "@drumside/domain/buying/contractBalance.js";
import Button from "../../../components/Button.js";
import IconButton from "../../../components/IconButton.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import FailedChanges from "../../sync/FailedChanges.js";
import CallOffSheet from "../CallOffSheet.js";
import ExpectedCard from "../ExpectedCard.js";
import BalanceCard from "./BalanceCard.js";
import ContractLinksCard from "./ContractLinksCard.js";
import ReceivedCard from "./ReceivedCard.js";
import TermsCard from "./TermsCard.js";

export default function ContractDetailScreen({ navigation, route }) {
  const { contractId } = route.params;
  const openSheet = useSheet();
  const records = useRecordSet();
  const contract = records.get("contracts", contractId);
  if (!contract) return <MissingRecordScreen noun="contract" />;

  const balance = getContractBalance(records, contract);
  return (
    <StackScreen
      title={contract.code}
      headerAction={
        <IconButton
          icon="create-outline"
          label="Edit contract"
          onPress={() => navigation.navigate("ContractEditor", { contractId })}
        />
      }
      footer={
        balance.bags.undrawn > 0 && (
          <Button
            label="Call off bags"
            icon="call-outline"
            onPress={() => {
              openSheet(CallOffSheet, { contractId });
            }}
          />
        )
      }
    >
      <FailedChanges recordId={contractId} />
      <BalanceCard contract={contract} balance={balance} />
      <ExpectedCard contracts={[contract]} />
      <TermsCard contract={contract} />
      <ContractLinksCard contract={contract} />
      <ReceivedCard contractId={contractId} />
    </StackScreen>
  );
}
