import { useNavigation } from "@react-navigation/native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useUserName } from "../../../hooks/useRecords.js";
import { useCurrentUser } from "../../../hooks/useWorkspace.js";
import { presets } from "../../../theme/index.js";
import { useChangeDescription } from "../../sync/useChangeDescription.js";
import { useDiscardChange } from "../../sync/useDiscardChange.js";

export const CONFLICT_TITLE = "Reload and reapply";

function ConflictNotice({ order, advice }) {
  const currentUser = useCurrentUser();
  const { userId } = order.history.at(-1);
  const userName = useUserName(userId);
  const authorName = userId === currentUser.id ? "You" : userName;
  const message = `${authorName} changed ${order.number} meanwhile. ${advice}`;
  return <Notice tone="amber" message={message} />;
}

/** `followers` are the changes that are sent once `change` is settled. */
export default function ConflictLayout({
  order,
  change,
  advice,
  followers,
  mainButton,
  onEdit,
  children,
}) {
  const navigation = useNavigation();
  const discardChange = useDiscardChange();
  const describeChange = useChangeDescription();

  async function keepCurrentVersion() {
    if (await discardChange(change)) navigation.goBack();
  }

  return (
    <StackScreen
      title={CONFLICT_TITLE}
      footer={
        <>
          {mainButton}
          <Row gap={10}>
            {onEdit && (
              <Button
                label="Edit mine"
                variant="secondary"
                onPress={onEdit}
                style={presets.grow}
              />
            )}
            <Button
              label="Discard mine"
              variant="danger"
              onPress={keepCurrentVersion}
              style={presets.grow}
            />
          </Row>
        </>
      }
    >
      <ConflictNotice order={order} advice={advice} />
      {mainButton && followers.length > 0 && (
        <Card title="Sent after this">
          {followers.map((follower) => (
            <AppText key={follower.clientId}>
              {describeChange(follower)}
            </AppText>
          ))}
        </Card>
      )}
      {children}
    </StackScreen>
  );
}
