import Card from "../../components/Card.js";
import ProfileHeader from "../../components/ProfileHeader.js";
import { useCurrentUser, useRoastery } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";
import { joinDetails } from "../../utils/joinDetails.js";

export default function ProfileCard() {
  const user = useCurrentUser();
  const roastery = useRoastery();
  return (
    <Card>
      <ProfileHeader
        isLarge
        name={user.name}
        subtitle={joinDetails(statuses.role[user.role].label, roastery.name)}
      />
    </Card>
  );
}
