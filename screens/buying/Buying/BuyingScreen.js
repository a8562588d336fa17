import {
  getContractBalance,
  isOpenBalance,
} from "@drumside/domain/buying/contractBalance.js";
import DeferredContent from "../../../components/DeferredContent.js";
import EmptyState from "../../../components/EmptyState.js";
import IconButton from "../../../components/IconButton.js";
import MenuCard from "../../../components/MenuCard.js";
import RowsCard from "../../../components/RowsCard.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecords, useRecordSet } from "../../../hooks/useRecords.js";
import ContractRow from "../ContractRow.js";
import ExpectedCard from "../ExpectedCard.js";
import AlertsCard from "./AlertsCard.js";
import ForecastsCard from "./ForecastsCard.js";
import PositionCard from "./PositionCard.js";

const LINKS = [
  {
    title: "All contracts",
    icon: "document-text-outline",
    routeName: "ContractTable",
  },
  { title: "Suppliers", icon: "business-outline", routeName: "SupplierTable" },
];

export default function BuyingScreen({ navigation }) {
  const records = useRecordSet();
  const contracts = useRecords("contracts");
  const openContracts = contracts.filter((contract) =>
    isOpenBalance(getContractBalance(records, contract)),
  );
  const addAction = {
    label: "New contract",
    icon: "add",
    onPress: () => navigation.navigate("ContractEditor"),
  };
  const hasContracts = contracts.length > 0;
  return (
    <StackScreen
      title="Green buying"
      headerAction={hasContracts && <IconButton {...addAction} />}
    >
      {hasContracts ? (
        <PositionCard contracts={openContracts} />
      ) : (
        <EmptyState
          icon="boat-outline"
          title="No contracts yet"
          message="Add what you have contracted, to see what is on its way, what it commits you to, and when to call off."
          action={addAction}
          secondaryAction={{
            label: "Import contracts",
            onPress: () => navigation.navigate("Import", { kind: "contracts" }),
          }}
        />
      )}
      <ExpectedCard />
      <DeferredContent>
        <AlertsCard />
        <RowsCard
          title="Open contracts"
          items={openContracts}
          renderRow={(contract) => (
            <ContractRow key={contract.id} contract={contract} />
          )}
        />
        <ForecastsCard />
        <MenuCard links={LINKS} />
      </DeferredContent>
    </StackScreen>
  );
}
