import { formatDistanceToNow } from "date-fns/formatDistanceToNow";
import { useState } from "react";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import RowsCard from "../../components/RowsCard.js";
import { useAction } from "../../hooks/useAction.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { useSession } from "../../hooks/useSession.js";
import ChangeAddressButton from "./ChangeAddressButton.js";
import SignInLayout from "./SignInLayout.js";

// After these, the same code cannot work again.
const FINAL_REFUSAL_CODES = ["invalid_code", "no_workspace", "unconfirmed"];

function RoasteryRow({ name, invitedAt, onPress }) {
  const { runAction, isRunning } = useAction(onPress);
  const invitation =
    invitedAt && `Invited ${formatDistanceToNow(invitedAt)} ago`;
  return (
    <ListRow
      icon="business-outline"
      title={name}
      subtitle={isRunning ? "Signing in…" : invitation}
      onPress={runAction}
    />
  );
}

export default function RoasteryStep({ email, code, roasteries, onLeave }) {
  const signIn = useSession((state) => state.signIn);
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState(null);

  async function chooseRoastery(roasteryId) {
    setErrorMessage(null);
    try {
      await signIn(email, code, roasteryId);
    } catch (error) {
      if (FINAL_REFUSAL_CODES.includes(error.code)) onLeave(error);
      else setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <SignInLayout
      title="Choose a roastery"
      introduction="You are on more than one team. To change later, sign out and in again."
    >
      <RowsCard
        items={roasteries}
        renderRow={(roastery) => (
          <RoasteryRow
            key={roastery.id}
            {...roastery}
            onPress={() => chooseRoastery(roastery.id)}
          />
        )}
      />
      {errorMessage && <Notice tone="red" message={errorMessage} />}
      <ChangeAddressButton onLeave={onLeave} />
    </SignInLayout>
  );
}
