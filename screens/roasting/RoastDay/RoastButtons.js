import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { presets } from "../../../theme/index.js";
import ProductionOrderSheet from "../ProductionOrderSheet.js";

export default function RoastButtons() {
  const navigation = useNavigation();
  const openSheet = useSheet();
  return (
    <Row gap={10} isWrapping>
      <Button
        label="Add a load"
        variant="secondary"
        isCompact
        onPress={() => openSheet(ProductionOrderSheet)}
        style={presets.grow}
      />
      <Button
        label="Record a roast"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate("RoastEditor")}
        style={presets.grow}
      />
    </Row>
  );
}
