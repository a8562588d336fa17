import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import ListRow from "../../components/ListRow.js";
import Pill from "../../components/Pill.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useSyncSummary } from "../../hooks/useSyncSummary.js";
import UsageStatisticsRow from "../analytics/UsageStatisticsRow.js";
import ProfileCard from "./ProfileCard.js";
import SignOutButton from "./SignOutButton.js";

const WORK_LINKS = [
  { routeName: "RoastDay", title: "Roast day", icon: "flame-outline" },
  { routeName: "StockCount", title: "Stock count", icon: "clipboard-outline" },
  { routeName: "Quality", title: "Quality", icon: "cafe-outline" },
  { routeName: "Reports", title: "Reports", icon: "stats-chart-outline" },
];

export default function MoreScreen({ navigation }) {
  const syncSummary = useSyncSummary();
  return (
    <StackScreen title="More">
      <ProfileCard />
      <Card>
        <DividedList>
          {WORK_LINKS.map(({ routeName, ...rowProps }) => (
            <ListRow
              key={routeName}
              {...rowProps}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </DividedList>
      </Card>
      <Card>
        <DividedList>
          <ListRow
            icon="sync-outline"
            title="Sync status"
            accessory={<Pill {...syncSummary} />}
            onPress={() => navigation.navigate("SyncStatus")}
          />
          <ListRow
            icon="briefcase-outline"
            title="Back office"
            onPress={() => navigation.navigate("BackOffice")}
          />
          <UsageStatisticsRow />
        </DividedList>
      </Card>
      <SignOutButton />
    </StackScreen>
  );
}
