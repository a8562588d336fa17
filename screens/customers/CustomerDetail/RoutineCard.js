import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import MenuRow from "../../../components/MenuRow.js";
import { useHasFeature } from "../../../hooks/useFeatures.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import RoundSheet from "../../delivery/RoundSheet.js";
import StandingOrderRow from "../../standing/StandingOrderRow.js";

/** The customer's standing orders and round. */
export default function RoutineCard({ customer }) {
  const openSheet = useSheet();
  const { id: customerId, round, stopNumber, doorNote } = customer;
  const standingOrders = useRecordsWhere(
    "standingOrders",
    "customerId",
    customerId,
  );
  const hasStandingOrders = useHasFeature("standingOrders");
  const hasRounds = useHasFeature("rounds");
  if (!hasStandingOrders && !hasRounds) return null;

  function editRound() {
    openSheet(RoundSheet, { customerId });
  }

  return (
    <Card title="Deliveries">
      <DividedList>
        {standingOrders.map((standingOrder) => (
          <StandingOrderRow
            key={standingOrder.id}
            standingOrder={standingOrder}
          />
        ))}
        {hasStandingOrders && (
          <MenuRow
            icon="repeat"
            title="Add a standing order"
            routeName="StandingOrderEditor"
            params={{ customerId }}
          />
        )}
        {hasRounds && (
          <ListRow
            icon="car-outline"
            title={
              round
                ? joinDetails(round, stopNumber && `Stop ${stopNumber}`)
                : "Put on a round"
            }
            subtitle={doorNote}
            onPress={editRound}
          />
        )}
      </DividedList>
    </Card>
  );
}
