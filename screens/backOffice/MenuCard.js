import { useNavigation } from "@react-navigation/native";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import ListRow from "../../components/ListRow.js";

/** `links` are ListRow props with the `routeName` and `params` to open. */
export default function MenuCard({ links }) {
  const navigation = useNavigation();
  return (
    <Card>
      <DividedList>
        {links.map(({ routeName, params, ...rowProps }) => (
          <ListRow
            key={routeName}
            {...rowProps}
            onPress={() => navigation.navigate(routeName, params)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
