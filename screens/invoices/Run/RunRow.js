import { formatPeriod } from "@drumside/domain/reports/formatPeriod.js";
import { getCalendarPeriod } from "@drumside/domain/reports/period.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import SelectionMark from "../../../components/SelectionMark.js";
import Sheet from "../../../components/sheet/Sheet.js";
import Touchable from "../../../components/Touchable.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { colors, presets, sizes, spacing } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import { getPreviewLink } from "../Settings/billingLinks.js";
import InvoicePreview from "./InvoicePreview.js";
import PreviewNotices from "./PreviewNotices.js";

function PreviewSheet({ draft, onClose }) {
  return (
    <Sheet title="Preview" onDismiss={onClose}>
      <InvoicePreview draft={draft} />
    </Sheet>
  );
}

function describeOrders(
  { month, orders },
  { datePatterns, formatTimestampDate },
) {
  if (!month) {
    return joinDetails(
      orders[0].number,
      formatTimestampDate(orders[0].shippedAt),
    );
  }
  const period = getCalendarPeriod("month", `${month}-01`);
  return joinDetails(
    formatPeriod(period, datePatterns),
    formatCount(orders.length, "order"),
  );
}

/** One invoice of a run, which the user can leave out or look at. */
export default function RunRow({ item }) {
  const navigation = useNavigation();
  const openSheet = useSheet();
  const format = useFormat();
  const { customer, draft, problem, reasonToWait, isChosen, onToggle } = item;
  const link = getPreviewLink(item, customer.id);
  return (
    <Card gap={spacing.small}>
      <Row>
        <Touchable
          role="checkbox"
          aria-checked={isChosen}
          disabled={!draft}
          onPress={onToggle}
          style={[presets.fill, styles.toggle]}
        >
          <Row gap={spacing.gap}>
            <SelectionMark isSelected={isChosen} />
            <Column gap={0} style={presets.fill}>
              <Row isWrapping>
                <AppText variant="strong" style={presets.grow}>
                  {customer.name}
                </AppText>
                {draft && (
                  <AppText variant="strong" color={colors.primaryPressed}>
                    {format.formatMoney(draft.grossTotal)}
                  </AppText>
                )}
              </Row>
              <AppText variant="secondary">
                {joinDetails(describeOrders(item, format), reasonToWait)}
              </AppText>
            </Column>
          </Row>
        </Touchable>
        {draft && (
          <IconButton
            isFlat
            icon="eye-outline"
            label={`Preview the invoice for ${customer.name}`}
            color={colors.primary}
            onPress={() => {
              openSheet(PreviewSheet, { draft });
            }}
          />
        )}
      </Row>
      <PreviewNotices preview={item} />
      {problem && (
        <Button
          label={link.title}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate(link.routeName, link.params)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: "center", minHeight: sizes.touchTarget },
});
