import MenuCard from "../../components/MenuCard.js";
import { useRecords } from "../../hooks/useRecords.js";
import { useHasRounds } from "../delivery/useHasRounds.js";

const THIS_WEEK = { title: "This week", icon: "repeat", routeName: "ThisWeek" };
const VAN = { title: "The van", icon: "car-outline", routeName: "Round" };

/** Absent until the roastery has a standing order or a round. */
export default function WeekLinks() {
  const hasStandingOrders = useRecords("standingOrders").length > 0;
  const hasRounds = useHasRounds();
  const links = [hasStandingOrders && THIS_WEEK, hasRounds && VAN].filter(
    Boolean,
  );
  return links.length > 0 ? <MenuCard links={links} /> : null;
}
