import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import { useCalendar } from "../../../hooks/useCalendar.js";
import { useDerivedValue } from "../../../hooks/useDerivedValue.js";
import { ROASTED_STOCK } from "../../today/stockAndCustomerSources.js";

/** Absent while nothing needs a look. */
export default function NeedsALookButton() {
  const navigation = useNavigation();
  const itemCount = useDerivedValue(
    ROASTED_STOCK.listItems,
    useCalendar(),
  ).length;
  if (itemCount === 0) return null;
  return (
    <Button
      label={`Needs a look (${itemCount.toLocaleString()})`}
      icon="eye-outline"
      variant="secondary"
      isCompact
      onPress={() =>
        navigation.navigate("NeedsALook", { first: "roastedStock" })
      }
    />
  );
}
