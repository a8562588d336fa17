import { defineColumn } from "../../../components/table/columns.js";
import { statuses } from "../../../theme/index.js";
import ListScreen from "../lists/ListScreen.js";
import AdminGuard from "./AdminGuard.js";
import WaitingUsersButton from "./WaitingUsersButton.js";

const FILTERS = {
  Active: (user) => user.isActive,
  Deactivated: (user) => !user.isActive,
};

const getRoleLabel = (user) => statuses.role[user.role].label;

const createLayout = () => ({
  columns: [
    defineColumn("Name", (user) => user.name),
    defineColumn("E-mail", (user) => user.email),
    defineColumn("Role", getRoleLabel, { flex: 0.5 }),
  ],
  describeCard: (user) => ({
    title: user.name,
    value: getRoleLabel(user),
    subtitle: user.email,
  }),
});

export default function TeamScreen() {
  return (
    <AdminGuard title="Team">
      <ListScreen
        kind="users"
        title="Team"
        noun="people"
        searchPlaceholder="Name, e-mail or role"
        filters={FILTERS}
        createLayout={createLayout}
        isImportable={false}
        addLabel="Invite someone"
        newRouteName="Invitation"
        recordRouteName="MemberEditor"
        idParam="userId"
        banner={<WaitingUsersButton />}
      />
    </AdminGuard>
  );
}
