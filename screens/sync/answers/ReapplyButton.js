import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";

export default function ReapplyButton({ change }) {
  const navigation = useNavigation();
  const openConflict = () =>
    navigation.navigate("OrderConflict", { changeId: change.clientId });
  return <Button isCompact label="Reload and reapply" onPress={openConflict} />;
}
