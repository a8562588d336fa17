import { useState } from "react";
import { useSession } from "../../hooks/useSession.js";
import CodeStep from "./CodeStep.js";
import EmailStep from "./EmailStep.js";
import RoasteryStep from "./RoasteryStep.js";

export default function SignInScreen() {
  const sentCode = useSession((state) => state.sentCode);
  const discardSentCode = useSession((state) => state.discardSentCode);
  const [lastAttempt, setLastAttempt] = useState({ email: "" });
  const [choice, setChoice] = useState(null);

  /** `refusal` says why a right code did not sign its user in. */
  function leaveCodeStep(refusal) {
    setLastAttempt({ email: sentCode.email, refusal });
    setChoice(null);
    discardSentCode();
  }

  if (sentCode && choice) {
    return (
      <RoasteryStep
        {...choice}
        email={sentCode.email}
        onLeave={leaveCodeStep}
      />
    );
  }
  return sentCode ? (
    <CodeStep
      {...sentCode}
      onChoiceNeeded={setChoice}
      onLeave={leaveCodeStep}
    />
  ) : (
    <EmailStep initialEmail={lastAttempt.email} refusal={lastAttempt.refusal} />
  );
}
