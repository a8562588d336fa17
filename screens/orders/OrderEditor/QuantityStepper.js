import { MAX_LINE_QUANTITY } from "@drumside/domain/limits.js";
import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import { colors, spacing } from "../../../theme/index.js";

/** Minus and plus, for the end of the quantity input `name`. */
export default function QuantityStepper({
  name,
  min = 1,
  max = MAX_LINE_QUANTITY,
}) {
  const { setValue } = useFormContext();
  const quantity = Math.round(useWatch({ name })) || 0;

  function stepQuantity(step) {
    const nextQuantity = Math.min(max, Math.max(min, quantity + step));
    setValue(name, String(nextQuantity), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        isFlat
        isRepeatable
        icon="remove"
        label="One less"
        color={colors.primaryPressed}
        disabled={quantity <= min}
        onPress={() => stepQuantity(-1)}
      />
      <IconButton
        isFlat
        isRepeatable
        icon="add"
        label="One more"
        color={colors.primaryPressed}
        disabled={quantity >= max}
        onPress={() => stepQuantity(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { marginLeft: -spacing.small, marginRight: -spacing.card },
});
