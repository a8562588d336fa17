import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import MenuRow from "../../../components/MenuRow.js";
import { useHasFeature } from "../../../hooks/useFeatures.js";
import OpeningStockRow from "./OpeningStockRow.js";

export default function LotLinksCard({ lot }) {
  const lotId = lot.id;
  const hasBuying = useHasFeature("buying");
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
        {hasBuying && (
          <MenuRow
            icon="boat-outline"
            title="Contract more"
            routeName="ContractEditor"
            params={{ lotId }}
          />
        )}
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
