import { updateUser } from "@drumside/domain/team/user.js";
import EditorScreen from "../editors/EditorScreen.js";
import AccessButton from "./AccessButton.js";
import AdminGuard from "./AdminGuard.js";
import MemberFields from "./MemberFields.js";

const MEMBER_FORM = {
  update: updateUser,
  emptyFields: { name: "", role: null },
  Fields: MemberFields,
};

export default function MemberEditorScreen({ route }) {
  return (
    <AdminGuard title="Team">
      <EditorScreen
        definition={MEMBER_FORM}
        recordId={route.params.userId}
        renderExtras={(user) => <AccessButton user={user} />}
      />
    </AdminGuard>
  );
}
