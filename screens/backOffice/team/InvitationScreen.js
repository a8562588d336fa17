import { useNavigation } from "@react-navigation/native";
import Card from "../../../components/Card.js";
import EmailField from "../../../components/form/EmailField.js";
import FormScreen from "../../../components/form/FormScreen.js";
import Notice from "../../../components/Notice.js";
import { useAppForm } from "../../../hooks/useAppForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useApi, useIsOffline } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import AdminGuard from "./AdminGuard.js";
import MemberFields from "./MemberFields.js";

function InvitationForm({ userId }) {
  const navigation = useNavigation();
  const api = useApi();
  const isOffline = useIsOffline();
  const member = useRecord("users", userId);
  const { email = "", name = "", role = "sales" } = member ?? {};
  const replacesUserId = member?.isActive ? member.id : undefined;
  const form = useAppForm({
    defaultValues: { email, name, role },
    save: (values) => api.sendInvitation({ ...values, replacesUserId }),
    onSaved({ user, isMailSent }) {
      navigation.goBack();
      showToast(
        isMailSent
          ? `Invitation sent to ${user.email}`
          : `${user.name} can sign in, but the e-mail could not be sent. Please tell them.`,
      );
    },
  });
  return (
    <FormScreen
      form={form}
      title={replacesUserId ? "Correct the address" : "Invite someone"}
      summary={
        isOffline && (
          <Notice tone="amber" message="An invitation needs a connection." />
        )
      }
      submitsOnEnter
      submitLabel="Send invitation"
    >
      {replacesUserId && (
        <Notice
          icon="information-circle-outline"
          message={`This invites the new address and deactivates ${email}. If they have been using Drumside, let their changes sync first.`}
        />
      )}
      <Card>
        <EmailField label="E-mail" hint="They sign in with this address." />
        <MemberFields />
      </Card>
    </FormScreen>
  );
}

/** `userId` is a deactivated member to invite again, or an active one to correct. */
export default function InvitationScreen({ route }) {
  return (
    <AdminGuard title="Team">
      <InvitationForm userId={route.params?.userId} />
    </AdminGuard>
  );
}
