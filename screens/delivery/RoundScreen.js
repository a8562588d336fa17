import { listOrdersToLoad } from "@drumside/domain/delivery/stops.js";
import { formatDayOfWeek } from "@drumside/domain/standing/schedule.js";
import { shiftDate } from "@drumside/domain/values/dates.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../components/Button.js";
import ChipRow from "../../components/ChipRow.js";
import Column from "../../components/Column.js";
import DateStepper from "../../components/DateStepper.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import RecordList from "../../components/RecordList.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { useSheet } from "../../hooks/useSheet.js";
import { useBulkSteps } from "../orders/OrderList/useBulkSteps.js";
import OffRoundCard from "./OffRoundCard.js";
import RoundSheet from "./RoundSheet.js";
import StopCard from "./StopCard.js";
import { useRoundDay } from "./useRoundDay.js";

function NoStops() {
  const openSheet = useSheet();
  const picker = useRecordPicker("customers");

  async function addCustomer() {
    const customer = await picker.pickItem();
    if (customer) openSheet(RoundSheet, { customerId: customer.id });
  }

  return (
    <EmptyState
      icon="car-outline"
      title="No stops on this day"
      message="A confirmed order becomes a stop on its due date, if its customer is on a round."
      secondaryAction={{
        label: "Put a customer on a round",
        onPress: addCustomer,
      }}
    />
  );
}

export default function RoundScreen({ navigation }) {
  const format = useFormat();
  const { advanceOrders } = useBulkSteps();
  const { date, rounds, round, openStopCount } = useRoundDay();
  const ordersToLoad = listOrdersToLoad(round.stops);
  const isToday = date === format.today;
  const showDate = (nextDate) => navigation.setParams({ date: nextDate });

  const header = (
    <Column>
      <DateStepper
        noun="day"
        title={isToday ? "Today" : formatDayOfWeek(date, format)}
        chooseLabel={
          isToday
            ? `${formatCount(openStopCount, "stop")} to go`
            : "Back to today"
        }
        onStep={(step) => showDate(shiftDate(date, step))}
        onChoose={() => showDate(undefined)}
      />
      {rounds.length > 1 && (
        <ChipRow
          label="Round"
          options={rounds.map(({ key, name, stops }) => ({
            value: key,
            label: name,
            count: stops.length,
          }))}
          value={round.key}
          onChange={(key) => navigation.setParams({ round: key })}
        />
      )}
    </Column>
  );

  return (
    <StackScreen
      title="The van"
      hasOwnScroll
      headerAction={
        round.customers.length > 1 && (
          <IconButton
            icon="swap-vertical"
            label="Change the order of stops"
            onPress={() =>
              navigation.navigate("RoundOrder", { round: round.key })
            }
          />
        )
      }
      footer={
        ordersToLoad.length > 0 && (
          <Button
            label={`Load ${formatCount(ordersToLoad.length, "order")}`}
            icon="car-outline"
            onPress={() => advanceOrders(ordersToLoad)}
          />
        )
      }
    >
      <RecordList
        items={round.stops}
        ItemComponent={StopCard}
        filterKey={`${date} ${round.key}`}
        header={header}
        footer={<OffRoundCard date={date} />}
        empty={<NoStops />}
      />
    </StackScreen>
  );
}
