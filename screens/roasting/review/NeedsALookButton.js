import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import { useReviewItems } from "./useReviewItems.js";

/** Absent while nothing needs a look. */
export default function NeedsALookButton() {
  const navigation = useNavigation();
  const itemCount = useReviewItems().length;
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
