import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import MenuRow from "../../../components/MenuRow.js";

export default function LotLinksCard({ lotId }) {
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
          icon="create-outline"
          title="Edit lot"
          routeName="LotEditor"
          params={{ lotId }}
        />
      </DividedList>
    </Card>
  );
}
