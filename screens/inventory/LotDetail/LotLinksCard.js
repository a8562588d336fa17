import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import MenuRow from "../../../components/MenuRow.js";
import OpeningStockRow from "./OpeningStockRow.js";

export default function LotLinksCard({ lot }) {
  const lotId = lot.id;
  return (
    <Card>
      <DividedList>
        <MenuRow
          icon="git-network-outline"
          title="Trace"
          subtitle="Batches, orders and customers"
          routeName="LotTrace"
          params={{ lotId }}
        />
        <MenuRow
          icon="boat-outline"
          title="Contract more"
          routeName="ContractEditor"
          params={{ lotId }}
        />
        <MenuRow
          icon="create-outline"
          title="Edit lot"
          routeName="LotEditor"
          params={{ lotId }}
        />
        <OpeningStockRow lot={lot} />
      </DividedList>
    </Card>
  );
}
