import { hasOwnStock } from "@drumside/domain/products/coffee.js";
import { useNavigation } from "@react-navigation/native";
import EmptyState from "../../../components/EmptyState.js";
import { useRecords } from "../../../hooks/useRecords.js";

export default function EmptyPlan() {
  const navigation = useNavigation();
  const hasCoffees = useRecords("products").some(hasOwnStock);
  const guidance = hasCoffees
    ? {
        message:
          "No confirmed order is waiting by this day. Choose a later day, or confirm an order.",
      }
    : {
        message:
          "Add a coffee with its recipe. Its confirmed orders then become the plan.",
        action: {
          label: "Add a coffee",
          icon: "add",
          onPress: () => navigation.navigate("CoffeeEditor"),
        },
      };
  return (
    <EmptyState icon="flame-outline" title="Nothing to roast" {...guidance} />
  );
}
