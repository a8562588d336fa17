import {
  buildConfirmationFields,
  confirmStandingOrder,
} from "@drumside/domain/standing/confirmStandingOrder.js";
import {
  compareDeliveries,
  getOpenRange,
  isDue,
  listDeliveries,
  listMissedDeliveries,
} from "@drumside/domain/standing/deliveries.js";
import { getWeekRange } from "@drumside/domain/standing/schedule.js";
import { shiftDate } from "@drumside/domain/values/dates.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { createDateSchema } from "@drumside/domain/values/schemas.js";
import { useMemo } from "react";
import Button from "../../../components/Button.js";
import DateStepper from "../../../components/DateStepper.js";
import EmptyState from "../../../components/EmptyState.js";
import IconButton from "../../../components/IconButton.js";
import RecordList from "../../../components/RecordList.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useHasRecords, useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import NoStandingOrders from "../NoStandingOrders.js";
import DeliveryCard from "./DeliveryCard.js";

const dateSchema = createDateSchema("The day");

/** The dates that are open today, or the later week that contains `date`. */
function getShownRange(date, today) {
  const openRange = getOpenRange(today);
  return dateSchema.safeParse(date).data > openRange.to
    ? getWeekRange(date)
    : openRange;
}

const isConfirmed = ({ state }) => state === "confirmed";

export default function ThisWeekScreen({ navigation, route }) {
  const engine = useEngine();
  const records = useRecordSet();
  const hasStandingOrders = useHasRecords("standingOrders");
  const { today, formatCalendarDate } = useFormat();
  const { from, to } = getShownRange(route.params?.date, today);
  const isCurrent = from === today;
  const deliveries = useMemo(
    () =>
      listDeliveries(records, { from, to })
        .concat(isCurrent ? listMissedDeliveries(records, from) : [])
        .sort(
          (left, right) =>
            isConfirmed(left) - isConfirmed(right) ||
            compareDeliveries(left, right),
        ),
    [records, from, to, isCurrent],
  );
  const dueDeliveries = deliveries.filter(
    (delivery) => isDue(delivery) && delivery.date >= from,
  );
  const orderCountText = formatCount(dueDeliveries.length, "order");

  async function confirmDeliveries() {
    await engine.submitChanges(
      confirmStandingOrder,
      dueDeliveries.map(buildConfirmationFields),
    );
    showToast(`Confirmed ${orderCountText}`);
  }

  const showWeekOf = (date) => navigation.setParams({ date });

  return (
    <StackScreen
      title={isCurrent ? "This week" : "Coming up"}
      hasOwnScroll
      headerAction={
        <IconButton
          icon="list"
          label="All standing orders"
          onPress={() => navigation.navigate("StandingOrders")}
        />
      }
      toolbar={
        hasStandingOrders && (
          <DateStepper
            noun="week"
            title={`${formatCalendarDate(from)} – ${formatCalendarDate(to)}`}
            chooseLabel={isCurrent ? "Standing orders" : "Back to this week"}
            hasPrevious={!isCurrent}
            onStep={(step) => showWeekOf(shiftDate(to, 7 * step))}
            onChoose={() =>
              isCurrent
                ? navigation.navigate("StandingOrders")
                : showWeekOf(undefined)
            }
          />
        )
      }
      footer={
        dueDeliveries.length > 0 && (
          <Button
            label={`Confirm ${orderCountText}`}
            icon="checkmark-circle-outline"
            onPress={confirmDeliveries}
          />
        )
      }
    >
      <RecordList
        items={deliveries}
        ItemComponent={DeliveryCard}
        filterKey={from}
        empty={
          hasStandingOrders ? (
            <EmptyState
              icon="calendar-outline"
              title="Nothing is due"
              message="No standing order falls on these days. The arrow shows the next week."
            />
          ) : (
            <NoStandingOrders />
          )
        }
      />
    </StackScreen>
  );
}
