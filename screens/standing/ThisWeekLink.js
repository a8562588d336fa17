import { countDueDeliveries } from "@drumside/domain/today/workload.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import MenuCard from "../../components/MenuCard.js";
import { useCalendar } from "../../hooks/useCalendar.js";
import { useDerivedValue } from "../../hooks/useDerivedValue.js";

export default function ThisWeekLink() {
  const count = useDerivedValue(countDueDeliveries, useCalendar());
  if (count === 0) return null;
  const link = {
    icon: "repeat",
    title: "This week",
    subtitle: `${formatCount(count, "standing order")} to confirm`,
    routeName: "ThisWeek",
  };
  return <MenuCard links={[link]} />;
}
