import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import {
  buildConfirmationFields,
  confirmStandingOrder,
} from "@drumside/domain/standing/confirmStandingOrder.js";
import {
  skipStandingOrder,
  unskipStandingOrder,
} from "@drumside/domain/standing/dayCommands.js";
import {
  findDisagreement,
  listOtherOrders,
} from "@drumside/domain/standing/deliveries.js";
import { findDayOrder } from "@drumside/domain/standing/findDayOrder.js";
import { formatDayOfWeek } from "@drumside/domain/standing/schedule.js";
import { getLineKey } from "@drumside/domain/standing/standingDay.js";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import MenuRow from "../../../components/MenuRow.js";
import Notice from "../../../components/Notice.js";
import Pill from "../../../components/Pill.js";
import RecordPills from "../../../components/RecordPills.js";
import Row from "../../../components/Row.js";
import Touchable from "../../../components/Touchable.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet, useUserName } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { sizes, spacing, statuses } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import DisagreementNotice from "../DisagreementNotice.js";
import DeliveryLine from "./DeliveryLine.js";

function ConfirmedDelivery({ delivery: { customer, date, orderId } }) {
  const format = useFormat();
  const order = findDayOrder(useRecordSet(), orderId);
  return (
    <MenuRow
      title={customer.name}
      subtitle={joinDetails(
        formatDayOfWeek(date, format),
        order && getOrderTitle(order),
      )}
      value={order && format.formatMoney(order.netTotal)}
      routeName="OrderDetail"
      params={{ orderId: order?.id ?? orderId }}
    >
      {order && (
        <RecordPills record={order}>
          <Pill {...statuses.order[order.status]} />
        </RecordPills>
      )}
    </MenuRow>
  );
}

function OtherOrdersNotice({ delivery }) {
  const format = useFormat();
  const texts = listOtherOrders(useRecordSet(), delivery).map(
    ({ number, dueDate }) =>
      `${number ?? "a new order"} on ${formatDayOfWeek(dueDate, format)}`,
  );
  if (texts.length === 0) return null;
  return <Notice tone="amber" message={`Also gets ${texts.join(", ")}`} />;
}

function OpenDelivery({ delivery }) {
  const engine = useEngine();
  const navigation = useNavigation();
  const format = useFormat();
  const { standingOrder, customer, date, lines, state, skippedBy } = delivery;
  const skipperName = useUserName(skippedBy);
  const day = { standingOrderId: standingOrder.id, date };
  const toggleLabel = skippedBy ? "Put back" : "Skip";
  const toggleCommand = skippedBy ? unskipStandingOrder : skipStandingOrder;

  const confirmDelivery = () =>
    engine.submitChange(
      confirmStandingOrder,
      buildConfirmationFields(delivery),
    );

  return (
    <>
      <Row>
        <Touchable
          onPress={() =>
            navigation.navigate("StandingOrderEditor", {
              standingOrderId: standingOrder.id,
            })
          }
          style={styles.title}
        >
          <AppText variant="cardTitle">{customer.name}</AppText>
          <AppText variant="secondary">{formatDayOfWeek(date, format)}</AppText>
        </Touchable>
        <Button
          label={toggleLabel}
          aria-label={`${toggleLabel} ${customer.name}`}
          variant="secondary"
          isCompact
          onPress={() => engine.submitChange(toggleCommand, day)}
        />
      </Row>
      {skippedBy ? (
        <RecordPills record={standingOrder}>
          <Pill
            {...statuses.standing.skipped}
            label={`Skipped by ${skipperName}`}
          />
        </RecordPills>
      ) : (
        <>
          {lines.map((line) => (
            <DeliveryLine key={getLineKey(line)} day={day} line={line} />
          ))}
          <OtherOrdersNotice delivery={delivery} />
        </>
      )}
      {state === "empty" && (
        <AppText variant="secondary">
          Nothing to deliver, so no order is made.
        </AppText>
      )}
      {state === "due" && date < format.today && (
        <>
          <Notice tone="red" message="Nobody confirmed or skipped this day." />
          <Button
            label="Confirm it late"
            variant="secondary"
            isCompact
            onPress={confirmDelivery}
          />
        </>
      )}
    </>
  );
}

export default function DeliveryCard({ item: delivery }) {
  const format = useFormat();
  const { standingOrder, customer, date, state } = delivery;
  const disagreement = findDisagreement(useRecordSet(), standingOrder, date);
  return (
    <Card
      role="group"
      aria-label={`${customer.name}, ${formatDayOfWeek(date, format)}`}
      gap={spacing.small}
    >
      {state === "confirmed" ? (
        <ConfirmedDelivery delivery={delivery} />
      ) : (
        <OpenDelivery delivery={delivery} />
      )}
      {disagreement && <DisagreementNotice disagreement={disagreement} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
});
