import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";

export default function LotLinksCard({ lotId }) {
  const navigation = useNavigation();
  return (
    <Card>
      <DividedList>
        <ListRow
          icon="git-network-outline"
          title="Trace"
          subtitle="Batches, orders and customers"
          onPress={() => navigation.navigate("LotTrace", { lotId })}
        />
        <ListRow
          icon="create-outline"
          title="Edit lot"
          onPress={() => navigation.navigate("LotEditor", { lotId })}
        />
      </DividedList>
    </Card>
  );
}
