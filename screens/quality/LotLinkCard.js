import { useNavigation } from "@react-navigation/native";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import ListRow from "../../components/ListRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";

export default function LotLinkCard({ lotId }) {
  const navigation = useNavigation();
  const { formatWeight } = useFormat();
  const lot = useRecord("lots", lotId);
  if (!lot) return null;
  return (
    <Card>
      <DividedList>
        <ListRow
          icon="leaf-outline"
          title={lot.code}
          subtitle={lot.origin}
          value={formatWeight(lot.onHandKg)}
          onPress={() => navigation.navigate("LotDetail", { lotId })}
        />
      </DividedList>
    </Card>
  );
}
