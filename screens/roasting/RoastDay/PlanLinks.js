import { sumKgBy } from "@drumside/domain/values/kg.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button.js";
import PagedList from "../../../components/PagedList.js";
import Row from "../../../components/Row.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { presets, spacing } from "../../../theme/index.js";
import LinkPacksOffer from "../Coffees/LinkPacksOffer.js";
import OrderLinkRow from "../OrderLinkRow.js";

/** Leads from a plan row to its orders, which are collapsed at first, and its recipe. */
export default function PlanLinks({ product, demand }) {
  const navigation = useNavigation();
  const { formatWeight } = useFormat();
  const records = useRecordSet();
  const [isExpanded, setIsExpanded] = useState(false);
  const buttonProps = { variant: "text", isCompact: true, style: presets.grow };
  return (
    <>
      <LinkPacksOffer
        isShown={({ bags }) => bags.some(({ id }) => id === product.id)}
      />
      <Row gap={0} style={styles.buttons}>
        {demand.length > 0 && (
          <Button
            {...buttonProps}
            label="Orders"
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <Button
          {...buttonProps}
          label="Recipe"
          icon="leaf-outline"
          onPress={() =>
            navigation.navigate("CoffeeEditor", { productId: product.id })
          }
        />
      </Row>
      {isExpanded && (
        <PagedList
          items={sumKgBy(demand, "orderId")}
          renderRow={({ orderId, kg }) => (
            <OrderLinkRow
              key={orderId}
              order={records.get("orders", orderId)}
              value={formatWeight(kg)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginBottom: -spacing.small },
});
