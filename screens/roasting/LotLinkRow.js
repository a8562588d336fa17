import { useNavigation } from "@react-navigation/native";
import ListRow from "../../components/ListRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { joinDetails } from "../../utils/joinDetails.js";

export default function LotLinkRow({ lotId, kg, detail }) {
  const navigation = useNavigation();
  const { formatWeight } = useFormat();
  const lot = useRecord("lots", lotId);
  return (
    <ListRow
      title={lot?.code}
      subtitle={detail ?? joinDetails(lot?.origin, lot?.producer)}
      value={formatWeight(kg)}
      onPress={() => navigation.navigate("LotDetail", { lotId })}
    />
  );
}
