import MenuCard from "../../components/MenuCard.js";
import Pill from "../../components/Pill.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useSyncSummary } from "../../hooks/useSyncSummary.js";
import UsageStatisticsRow from "../analytics/UsageStatisticsRow.js";
import { MORE_LINKS } from "./moreLinks.js";
import ProfileCard from "./ProfileCard.js";
import SignOutButton from "./SignOutButton.js";
import WeekLinks from "./WeekLinks.js";

const {
  roastDay,
  stockCount,
  buying,
  invoices,
  quality,
  reports,
  syncStatus,
  backOffice,
} = MORE_LINKS;

export default function MoreScreen() {
  const syncPill = <Pill {...useSyncSummary()} />;
  return (
    <StackScreen title="More">
      <ProfileCard />
      <WeekLinks />
      <MenuCard
        links={[roastDay, stockCount, buying, invoices, quality, reports]}
      />
      <MenuCard links={[{ ...syncStatus, accessory: syncPill }, backOffice]}>
        <UsageStatisticsRow />
      </MenuCard>
      <SignOutButton />
    </StackScreen>
  );
}
