import { useState } from "react";
import Card from "../components/Card.js";
import DividedList from "../components/DividedList.js";
import ListRow from "../components/ListRow.js";
import Notice from "../components/Notice.js";
import { useServices } from "../hooks/useServices.js";
import { useSession } from "../hooks/useSession.js";
import { statuses } from "../theme/index.js";
import { TEST_LOGINS } from "./demo/people.js";

/** Signs in through the real code flow, reading the code from the local inbox. */
export default function DemoLogins() {
  const { apiUrl } = useServices();
  const { requestSignInCode, signIn } = useSession((state) => state);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function signInAs(email) {
    if (isSigningIn) return;
    setIsSigningIn(true);
    const unreadUrl = `${apiUrl}/dev/inbox/${encodeURIComponent(email)}/unread`;
    try {
      await fetch(unreadUrl, { method: "DELETE" });
      await requestSignInCode(email);
      const { code } = await (await fetch(unreadUrl)).json();
      await signIn(email, code);
    } catch (error) {
      setErrorMessage(error.message);
      setIsSigningIn(false);
    }
  }

  return (
    <Card title="Demo people">
      <DividedList>
        {TEST_LOGINS.map(({ email, name, role, description }) => (
          <ListRow
            key={email}
            {...statuses.role[role]}
            title={name}
            subtitle={description}
            onPress={() => signInAs(email)}
          />
        ))}
      </DividedList>
      {errorMessage && <Notice tone="red" message={errorMessage} />}
    </Card>
  );
}
