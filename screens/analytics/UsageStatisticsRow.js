import ListRow from "../../components/ListRow.js";
import { useAction } from "../../hooks/useAction.js";
import { useServices } from "../../hooks/useServices.js";
import { useSheet } from "../../hooks/useSheet.js";
import UsageStatisticsSheet from "./UsageStatisticsSheet.js";

export default function UsageStatisticsRow() {
  const { location } = useServices();
  const openSheet = useSheet();
  const { runAction } = useAction(async () =>
    openSheet(UsageStatisticsSheet, {
      initialPermission: await location.getPermission(),
    }),
  );
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title="Usage statistics"
      onPress={runAction}
    />
  );
}
