import {
  getCalendarPeriod,
  periodSchema,
} from "@drumside/domain/reports/period.js";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useFormat } from "../../hooks/useFormat.js";

/** Returns `[period, setPeriod]` for the route's `from` and `to`; this month if invalid. */
export function usePeriod() {
  const navigation = useNavigation();
  const { today } = useFormat();
  const { data: period = getCalendarPeriod("month", today) } =
    periodSchema.safeParse(useRoute().params);
  return [period, navigation.setParams];
}
