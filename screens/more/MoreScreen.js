import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import ListRow from "../../components/ListRow.js";
import Pill from "../../components/Pill.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useSyncSummary } from "../../hooks/useSyncSummary.js";
import ProfileCard from "./ProfileCard.js";
import SignOutButton from "./SignOutButton.js";

export default function MoreScreen({ navigation }) {
  const syncSummary = useSyncSummary();
  return (
    <StackScreen title="More">
      <ProfileCard />
      <Card>
        <DividedList>
          <ListRow
            icon="sync-outline"
            title="Sync status"
            accessory={<Pill {...syncSummary} />}
            onPress={() => navigation.navigate("SyncStatus")}
          />
        </DividedList>
      </Card>
      <SignOutButton />
    </StackScreen>
  );
}
