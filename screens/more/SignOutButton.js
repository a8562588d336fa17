import Button from "../../components/Button.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import { useSheet } from "../../hooks/useSheet.js";
import SignOutSheet from "./SignOutSheet.js";

export default function SignOutButton() {
  const openSheet = useSheet();
  const { clearLink } = useServices();
  const readUnsentWork = useSession((state) => state.readUnsentWork);
  const signOut = useSession((state) => state.signOut);

  async function requestSignOut() {
    const options = await openSheet(SignOutSheet, await readUnsentWork());
    if (!options) return;
    await signOut(options);
    // Otherwise the next sign-in would open the current link instead of Orders.
    clearLink?.();
  }

  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      variant="danger"
      onPress={requestSignOut}
    />
  );
}
