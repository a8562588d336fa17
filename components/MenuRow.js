import { useNavigation } from "@react-navigation/native";
import { useSheet } from "../hooks/useSheet.js";
import ListRow from "./ListRow.js";

/** A ListRow that opens the route `routeName`, or the component `Sheet`, with `params`. */
export default function MenuRow({ routeName, Sheet, params, ...rowProps }) {
  const navigation = useNavigation();
  const openSheet = useSheet();

  function openTarget() {
    if (Sheet) openSheet(Sheet, params);
    else navigation.navigate(routeName, params);
  }

  return <ListRow {...rowProps} onPress={openTarget} />;
}
