import { MAX_LINE_QUANTITY } from "@drumside/domain/limits.js";
import {
  formatQuantity,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import { adjustStandingOrder } from "@drumside/domain/standing/dayCommands.js";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import Touchable from "../../../components/Touchable.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { colors, radii, sizes } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import DayQuantitySheet from "./DayQuantitySheet.js";

/** A line of an unconfirmed delivery. `day` is `{standingOrderId, date}`. */
export default function DeliveryLine({ day, line }) {
  const engine = useEngine();
  const openSheet = useSheet();
  const { productId, grind, qty, usualQty } = line;
  const product = useRecord("products", productId);
  if (!product) return null;
  const label = getProductLabel(product);
  if (product.isArchived) {
    return (
      <AppText variant="secondary">
        {label} is archived, and is left out.
      </AppText>
    );
  }

  const stepQuantity = (step) =>
    engine.submitChange(adjustStandingOrder, {
      ...day,
      lines: [{ productId, grind, qty: qty + step, fromQty: qty }],
    });

  function typeQuantity() {
    openSheet(DayQuantitySheet, { ...day, line });
  }

  const details = joinDetails(grind, qty !== usualQty && `Usually ${usualQty}`);
  const stepProps = {
    isFlat: true,
    isRepeatable: true,
    color: colors.primaryPressed,
  };
  return (
    <Row role="group" aria-label={label} isWrapping>
      <View style={styles.text}>
        <AppText style={qty === 0 && styles.omitted}>{label}</AppText>
        {Boolean(details) && <AppText variant="secondary">{details}</AppText>}
      </View>
      <Row gap={0} style={styles.stepper}>
        <IconButton
          {...stepProps}
          icon="remove"
          label="One less"
          disabled={qty === 0}
          onPress={() => stepQuantity(-1)}
        />
        <Touchable
          aria-label={`Quantity: ${formatQuantity(qty, product)}`}
          onPress={typeQuantity}
          style={styles.quantity}
        >
          <AppText variant="strong" align="center">
            {formatQuantity(qty, product)}
          </AppText>
        </Touchable>
        <IconButton
          {...stepProps}
          icon="add"
          label="One more"
          disabled={qty === MAX_LINE_QUANTITY}
          onPress={() => stepQuantity(1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  omitted: { textDecorationLine: "line-through" },
  // On a narrow screen the stepper wraps, so that a long name keeps its words whole.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  stepper: {
    marginLeft: "auto",
    borderRadius: radii.round,
    backgroundColor: colors.surfaceTint,
  },
  quantity: {
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
