import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";
import { useIsFocused } from "@react-navigation/native";
import EmptyState from "../../../components/EmptyState.js";
import { useOlderOrderTimes } from "../../../hooks/useOlderOrderTimes.js";
import FirstRunList from "../../backOffice/FirstRunList.js";

const NO_ORDERS = {
  title: "No orders yet",
  message: "Orders that you or your team take appear here.",
};

const ONLY_OLDER_ORDERS = {
  title: "No recent orders",
  message: `Finished orders older than ${RETENTION_DAYS} days are under their customer and in Reports.`,
};

export default function NoOrders({ onCreate }) {
  // Regaining the focus fetches again, because an import may have added orders.
  const { data } = useOlderOrderTimes({ enabled: useIsFocused() });
  const hasOlderOrders = Object.keys(data?.orderTimes ?? {}).length > 0;
  return (
    <>
      <EmptyState
        icon="receipt-outline"
        {...(hasOlderOrders ? ONLY_OLDER_ORDERS : NO_ORDERS)}
        action={{ label: "Create", icon: "add", onPress: onCreate }}
      />
      <FirstRunList />
    </>
  );
}
