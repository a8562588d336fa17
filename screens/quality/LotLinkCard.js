import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import MenuRow from "../../components/MenuRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";

export default function LotLinkCard({ lotId }) {
  const { formatWeight } = useFormat();
  const lot = useRecord("lots", lotId);
  if (!lot) return null;
  return (
    <Card>
      <DividedList>
        <MenuRow
          icon="leaf-outline"
          title={lot.code}
          subtitle={lot.origin}
          value={formatWeight(lot.onHandKg)}
          routeName="LotDetail"
          params={{ lotId }}
        />
      </DividedList>
    </Card>
  );
}
