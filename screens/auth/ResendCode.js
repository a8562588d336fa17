import { useEffect, useState } from "react";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import { useSession } from "../../hooks/useSession.js";

const RESEND_DELAY_SECONDS = 30;

export default function ResendCode({ email, onSent }) {
  const requestSignInCode = useSession((state) => state.requestSignInCode);
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    if (remainingSeconds === 0) return undefined;
    const timer = setTimeout(
      () => setRemainingSeconds(remainingSeconds - 1),
      1000,
    );
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  async function resendCode() {
    setErrorMessage(null);
    try {
      await requestSignInCode(email);
      setRemainingSeconds(RESEND_DELAY_SECONDS);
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
