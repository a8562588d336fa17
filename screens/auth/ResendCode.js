import { useState } from "react";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import { useSession } from "../../hooks/useSession.js";
import { useCountdown } from "./useCountdown.js";

const RESEND_DELAY_SECONDS = 30;

export default function ResendCode({ email, sentAtMs, onSent }) {
  const requestSignInCode = useSession((state) => state.requestSignInCode);
  const remainingSeconds = useCountdown(sentAtMs, RESEND_DELAY_SECONDS);
  const [errorMessage, setErrorMessage] = useState(null);

  async function resendCode() {
    setErrorMessage(null);
    try {
      await requestSignInCode(email);
      onSent();
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  if (remainingSeconds > 0) {
    return (
      <AppText variant="secondary" align="center">
        No code yet? Send again in 0:{String(remainingSeconds).padStart(2, "0")}
      </AppText>
    );
  }
  return (
    <>
      {errorMessage && <Notice tone="red" message={errorMessage} />}
      <Button
        label="Send a new code"
        variant="text"
        isCompact
        onPress={resendCode}
      />
    </>
  );
}
