import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import { pickCurrentFields } from "../records/editTimes.js";
import { requireRecord } from "../records/guards.js";
import { idSchema } from "../values/schemas.js";
import { assertAdmin, createUser, deriveUserId } from "./user.js";

/** The mistyped address may be a stranger's, so its account loses access. */
function deactivateReplacedUser({ records, input, actor }) {
  if (!input.replacesUserId) return [];
  const replaced = requireRecord(records, "users", input.replacesUserId);
  if (replaced.id === actor.id) {
    throw new Refusal(
      "own_address",
      "Ask another admin to change your address",
    );
  }
  if (replaced.email === input.email) {
    throw createFieldRefusal("unchanged", "email", "Enter the right address");
  }
  return [{ ...replaced, isActive: false }];
}

/**
 * Adds a team member, or reactivates the one with that address. `replacesUserId`
 * names an invitation that this one corrects. It is not in TEAM_COMMANDS: only
 * the admin command and the rate-limited route that sends the e-mail run it.
 */
export const inviteUser = {
  name: "inviteUser",
  entity: "users",
  op: "action",
  input: createUser.input
    .pick({ email: true, name: true, role: true })
    .extend({ replacesUserId: idSchema.optional() }),
  async read(source, { email, replacesUserId }, { roastery }) {
    const [previous] = await source.loadBy("users", "email", [email]);
    // A prefetch has no `roastery`.
    const id = previous?.id ?? (roastery && deriveUserId(roastery.id, email));
    await Promise.all([
      source.load("users", [replacesUserId]),
      source.load("editTimes", [id, replacesUserId]),
    ]);
  },
  apply(context) {
    const { records, input, actor, roastery } = context;
    const { email, name, role } = input;
    assertAdmin(actor);
    const replacedUsers = deactivateReplacedUser(context);
    const [previous] = records.findBy("users", "email", email);
    if (previous?.isActive) {
      const message = `${previous.name} is already on your team`;
      throw createFieldRefusal("duplicate", "email", message);
    }
    const user = {
      id: previous?.id ?? deriveUserId(roastery.id, email),
      roasteryId: roastery.id,
      email,
      name,
      role,
      isActive: true,
    };
    const users = [user, ...replacedUsers];
    // So that a deactivation which is sent again after a restore does not undo this.
    const editTimes = users.map(
      ({ id, isActive }) =>
        pickCurrentFields(context, id, { isActive }).editTimes,
    );
    return { records: { users, editTimes } };
  },
};
