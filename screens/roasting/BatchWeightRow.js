import { StyleSheet } from "react-native";
import WeightField from "../../components/form/WeightField.js";
import RemoveButton from "../../components/RemoveButton.js";
import Row from "../../components/Row.js";
import { presets, spacing } from "../../theme/index.js";

/** The weight taken from one batch of a list. Other props go to the WeightField. */
export default function BatchWeightRow({
  batchLabel,
  onRemove,
  ...fieldProps
}) {
  return (
    <Row gap={0} align="center">
      <WeightField label={batchLabel} style={presets.fill} {...fieldProps} />
      <RemoveButton
        itemLabel={batchLabel}
        onPress={onRemove}
        style={styles.remove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ remove: { marginRight: -spacing.small } });
