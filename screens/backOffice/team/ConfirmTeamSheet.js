import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import Sheet from "../../../components/sheet/Sheet.js";
import { colors, presets, spacing, statuses } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import { useDeactivation } from "./useDeactivation.js";
import { useWaitingUsers } from "./useWaitingUsers.js";

export default function ConfirmTeamSheet({ onClose }) {
  const { waitingUsers, confirmUser } = useWaitingUsers();
  const deactivateUser = useDeactivation();

  return (
    <Sheet
      title="Confirm the team"
      icon="people-outline"
      onDismiss={onClose}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <AppText color={colors.textSecondary}>
        The backup does not know who has left since it was made. Confirm only
        those who still work here, in the role shown.
      </AppText>
      {waitingUsers.length === 0 && (
        <Notice tone="green" icon="checkmark" message="Nobody is waiting." />
      )}
      <DividedList>
        {waitingUsers.map((user) => (
          <ListRow
            key={user.id}
            title={user.name}
            subtitle={joinDetails(statuses.role[user.role].label, user.email)}
          >
            <Row style={styles.actions}>
              <Button
                label="Deactivate"
                aria-label={`Deactivate ${user.name}`}
                variant="danger"
                isCompact
                style={presets.fill}
                onPress={() => deactivateUser(user)}
              />
              <Button
                label="Confirm"
                aria-label={`Confirm ${user.name}`}
                isCompact
                style={presets.fill}
                onPress={() => confirmUser(user)}
              />
            </Row>
          </ListRow>
        ))}
      </DividedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.small },
});
