import { buildPhoneUrl } from "@drumside/domain/customers/contactLinks.js";
import { listProofs } from "@drumside/domain/delivery/attempts.js";
import { pickOrdersAtStep } from "@drumside/domain/delivery/stops.js";
import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import MenuRow from "../../components/MenuRow.js";
import Notice from "../../components/Notice.js";
import { openContactUrl } from "../../components/openContactUrl.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import Row from "../../components/Row.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import {
  colors,
  presets,
  radii,
  spacing,
  statuses,
} from "../../theme/index.js";
import { buildMapsUrl } from "../../utils/buildMapsUrl.js";
import DeliveredSheet from "./DeliveredSheet.js";
import { describeContents } from "./describeContents.js";
import UndeliveredSheet from "./UndeliveredSheet.js";

function StopOrder({ order, showsStep }) {
  const records = useRecordSet();
  const proof = listProofs(order).at(-1);
  const contents = describeContents(records, order);
  const details = proof
    ? [`Received by ${proof.recipientName}`]
    : [...contents, order.note && `Note: ${order.note}`];
  return (
    <MenuRow
      title={getOrderTitle(order)}
      subtitle={details.filter(Boolean).join("\n")}
      routeName="OrderDetail"
      params={{ orderId: order.id }}
    >
      <RecordPills record={order}>
        {showsStep && <Pill {...statuses.fulfillment[order.fulfillment]} />}
      </RecordPills>
    </MenuRow>
  );
}

function ContactButtons({ stop: { name, phone, address } }) {
  const phoneUrl = phone && buildPhoneUrl(phone);
  if (!phoneUrl && !address) return null;
  const buttonProps = {
    variant: "secondary",
    isCompact: true,
    style: presets.grow,
  };
  return (
    <Row isWrapping>
      {phoneUrl && (
        <Button
          {...buttonProps}
          label="Call"
          aria-label={`Call ${name}`}
          icon="call-outline"
          onPress={() => openContactUrl(phoneUrl)}
        />
      )}
      {Boolean(address) && (
        <Button
          {...buttonProps}
          label="Directions"
          aria-label={`Directions to ${name}`}
          icon="navigate-outline"
          onPress={() => openContactUrl(buildMapsUrl(address))}
        />
      )}
    </Row>
  );
}

const getStopStatus = ({ state, roundKey }) =>
  state === "onVan" && !roundKey
    ? statuses.fulfillment.shipped
    : statuses.stop[state];

function DoorButtons({ stop }) {
  const openSheet = useSheet();
  const isOnVan = stop.state === "onVan";
  const orders = pickOrdersAtStep(stop, isOnVan ? "shipped" : "packed");

  function openStopSheet(StopSheet) {
    openSheet(StopSheet, { orderIds: orders.map(({ id }) => id) });
  }

  return (
    <Row isWrapping>
      <Button
        label={isOnVan ? "Delivered" : "Delivered after all"}
        icon={statuses.stop.delivered.icon}
        variant={isOnVan ? "primary" : "secondary"}
        onPress={() => openStopSheet(DeliveredSheet)}
        style={styles.doorButton}
      />
      {isOnVan && (
        <Button
          label="Couldn't deliver"
          variant="danger"
          isCompact
          onPress={() => openStopSheet(UndeliveredSheet)}
          style={styles.doorButton}
        />
      )}
    </Row>
  );
}

export default function StopCard({ item: stop }) {
  const { name, address, doorNote, orders, state, failure, position } = stop;
  const isOpen = state !== "delivered";
  const hasSeveralSteps = orders.some(
    ({ fulfillment }) => fulfillment !== orders[0].fulfillment,
  );
  return (
    <Card role="group" aria-label={name} gap={spacing.small}>
      <Row gap={spacing.gap} align="flex-start">
        <View style={styles.position}>
          <AppText variant="strong" color={colors.primaryPressed}>
            {position}
          </AppText>
        </View>
        <View style={[presets.fill, styles.heading]}>
          <AppText variant="cardTitle" role="heading">
            {name}
          </AppText>
          {isOpen && Boolean(address) && (
            <AppText variant="secondary">{address}</AppText>
          )}
          <Pill {...getStopStatus(stop)} />
        </View>
      </Row>
      {failure && <Notice tone="red" message={`Reason: ${failure.reason}`} />}
      {isOpen && Boolean(doorNote) && (
        <Notice icon="key-outline" message={doorNote} />
      )}
      <DividedList>
        {orders.map((order) => (
          <StopOrder key={order.id} order={order} showsStep={hasSeveralSteps} />
        ))}
      </DividedList>
      {isOpen && <ContactButtons stop={stop} />}
      {["onVan", "failed"].includes(state) && <DoorButtons stop={stop} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  position: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 36,
    minHeight: 36,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceTint,
  },
  heading: { alignItems: "flex-start", gap: spacing.tiny },
  doorButton: { flexGrow: 1, paddingHorizontal: spacing.gap },
});
