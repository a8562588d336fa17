import { findDayOrder } from "@drumside/domain/standing/findDayOrder.js";
import { describeSchedule } from "@drumside/domain/standing/schedule.js";
import MenuCard from "../../components/MenuCard.js";
import { useHasFeature } from "../../hooks/useFeatures.js";
import {
  useRecord,
  useRecordSet,
  useRecordsWhere,
} from "../../hooks/useRecords.js";

/** Opens the standing order that made `order`, or makes one from it. */
export default function StandingOrderLink({ order }) {
  const records = useRecordSet();
  const hasStandingOrders = useHasFeature("standingOrders");
  const customer = useRecord("customers", order.customerId);
  const source = useRecordsWhere(
    "standingOrders",
    "customerId",
    order.customerId,
  ).find(({ days }) =>
    Object.values(days).some(
      ({ orderId }) => findDayOrder(records, orderId)?.id === order.id,
    ),
  );
  const canCreate =
    hasStandingOrders && order.status === "confirmed" && !customer?.isArchived;
  if (!source && !canCreate) return null;
  const link = source
    ? {
        title: "From a standing order",
        subtitle: describeSchedule(source),
        params: { standingOrderId: source.id },
      }
    : { title: "Make it a standing order", params: { orderId: order.id } };
  return (
    <MenuCard
      links={[{ ...link, icon: "repeat", routeName: "StandingOrderEditor" }]}
    />
  );
}
