import { useState } from "react";
import { useSession } from "../../hooks/useSession.js";
import CodeStep from "./CodeStep.js";
import EmailStep from "./EmailStep.js";

export default function SignInScreen() {
  const sentCode = useSession((state) => state.sentCode);
  const discardSentCode = useSession((state) => state.discardSentCode);
  const [lastAttempt, setLastAttempt] = useState({ email: "" });

  /** `refusal` says why a right code did not sign its user in. */
  function leaveCodeStep(refusal) {
    setLastAttempt({ email: sentCode.email, refusal });
    discardSentCode();
  }

  return sentCode ? (
    <CodeStep {...sentCode} onLeave={leaveCodeStep} />
  ) : (
    <EmailStep initialEmail={lastAttempt.email} refusal={lastAttempt.refusal} />
  );
}
