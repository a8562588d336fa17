import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { presets } from "../../../theme/index.js";
import MixButton from "../blends/MixButton.js";
import OpeningBatchSheet from "../OpeningBatchSheet.js";

export default function ShelfButtons() {
  const navigation = useNavigation();
  const openSheet = useSheet();
  return (
    <Row gap={10}>
      <Button
        label="Add roasted coffee"
        icon="add"
        variant="secondary"
        isCompact
        onPress={() => openSheet(OpeningBatchSheet)}
        style={presets.fill}
      />
      <MixButton />
      <IconButton
        icon="search-outline"
        label="Find a batch"
        onPress={() => navigation.navigate("FindBatch")}
      />
    </Row>
  );
}
