import { useNavigation } from "@react-navigation/native";
import EmptyState from "../../components/EmptyState.js";

export default function NoStandingOrders() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="repeat"
      title="No standing orders yet"
      message="Keep each café's usual order here, and confirm the whole week in one tap."
      action={{
        label: "Add a standing order",
        icon: "add",
        onPress: () => navigation.navigate("StandingOrderEditor"),
      }}
    />
  );
}
