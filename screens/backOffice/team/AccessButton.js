import { useNavigation } from "@react-navigation/native";
import Button from "../../../components/Button.js";
import { useCurrentUser } from "../../../hooks/useWorkspace.js";
import { useDeactivation } from "./useDeactivation.js";

export default function AccessButton({ user }) {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const deactivateUser = useDeactivation();
  const openInvitation = () =>
    navigation.replace("Invitation", { userId: user.id });

  if (!user.isActive) {
    return (
      <Button
        label="Invite again"
        icon="mail-outline"
        variant="secondary"
        onPress={openInvitation}
      />
    );
  }
  return (
    <>
      {user.id !== currentUser.id && (
        <Button
          label="Correct the e-mail address"
          icon="mail-outline"
          variant="secondary"
          onPress={openInvitation}
        />
      )}
      <Button
        label="Deactivate"
        icon="person-remove-outline"
        variant="danger"
        onPress={() => deactivateUser(user)}
      />
    </>
  );
}
