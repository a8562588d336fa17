import { useNavigation } from "@react-navigation/native";
import ListRow from "./ListRow.js";

/** A ListRow that opens the route `routeName` with `params`. */
export default function MenuRow({ routeName, params, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );
}
