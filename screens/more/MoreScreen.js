import { useState } from "react";
import MenuCard from "../../components/MenuCard.js";
import Pill from "../../components/Pill.js";
import StackScreen from "../../components/screen/StackScreen.js";
import SearchField from "../../components/SearchField.js";
import { useAvailableItems } from "../../hooks/useFeatures.js";
import { useSyncSummary } from "../../hooks/useSyncSummary.js";
import UsageStatisticsRow from "../analytics/UsageStatisticsRow.js";
import { MORE_LINKS } from "./moreLinks.js";
import ProfileCard from "./ProfileCard.js";
import SearchResults from "./SearchResults.js";
import SignOutButton from "./SignOutButton.js";

const LINK_NAMES_BY_JOB = {
  "Sell and deliver": ["thisWeek", "standingOrders", "van", "invoices"],
  "Buy and roast": ["roastDay", "buying", "stockCount", "quality"],
  "Run the roastery": ["reports", "backOffice", "features"],
};

function JobCard({ title, linkNames }) {
  const links = useAvailableItems(linkNames.map((name) => MORE_LINKS[name]));
  return links.length > 0 ? <MenuCard title={title} links={links} /> : null;
}

function Menu() {
  const syncPill = <Pill {...useSyncSummary()} />;
  return (
    <>
      <ProfileCard />
      {Object.entries(LINK_NAMES_BY_JOB).map(([title, linkNames]) => (
        <JobCard key={title} title={title} linkNames={linkNames} />
      ))}
      <MenuCard
        title="This device"
        links={[{ ...MORE_LINKS.syncStatus, accessory: syncPill }]}
      >
        <UsageStatisticsRow />
      </MenuCard>
      <SignOutButton />
    </>
  );
}

export default function MoreScreen() {
  const [query, setQuery] = useState("");
  return (
    <StackScreen
      title="More"
      toolbar={<SearchField placeholder="Find anything" onSearch={setQuery} />}
    >
      {query.trim() ? <SearchResults query={query} /> : <Menu />}
    </StackScreen>
  );
}
