import { getProductLabel } from "@drumside/domain/products/product.js";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import RemoveButton from "../../../components/RemoveButton.js";
import Row from "../../../components/Row.js";
import { presets, spacing } from "../../../theme/index.js";

/** The frame of one line of an order or a standing order. */
export default function LineCard({ product, totalText, onRemove, children }) {
  const productLabel = product ? getProductLabel(product) : "Unknown product";
  return (
    <Card role="group" aria-label={productLabel} gap={spacing.small}>
      <Row>
        <Row isWrapping style={presets.fill}>
          <AppText variant="strong" style={styles.product}>
            {productLabel}
          </AppText>
          {totalText && <AppText variant="cardTitle">{totalText}</AppText>}
        </Row>
        <RemoveButton
          itemLabel={productLabel}
          onPress={onRemove}
          style={styles.remove}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  product: { flexGrow: 1, flexBasis: "50%", minWidth: 0 },
  remove: { margin: -spacing.small, marginLeft: 0 },
});
