import { Refusal } from "../changes/Refusal.js";
import { deriveId } from "../values/ids.js";
import { assertAdmin, createUser } from "./user.js";

/**
 * Adds a team member, or reactivates the one with that address. It is not in
 * TEAM_COMMANDS: only the rate-limited route that sends the e-mail runs it.
 */
export const inviteUser = {
  name: "inviteUser",
  entity: "users",
  op: "action",
  input: createUser.input.pick({ email: true, name: true, role: true }),
  read: (source, { email }) => source.loadBy("users", "email", [email]),
  apply({ records, input, actor, roastery, clientId }) {
    assertAdmin(actor);
    const [previous] = records.findBy("users", "email", input.email);
    if (previous?.isActive) {
      const message = `${previous.name} is already on your team`;
      throw new Refusal("duplicate", message, { fields: { email: message } });
    }
    const id = previous?.id ?? deriveId(clientId, "user");
    const user = { ...input, id, roasteryId: roastery.id, isActive: true };
    return { records: { users: [user] } };
  },
};
