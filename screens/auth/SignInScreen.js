import { useState } from "react";
import CodeStep from "./CodeStep.js";
import EmailStep from "./EmailStep.js";

export default function SignInScreen() {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: "",
    isCodeSent: false,
  });
  return isCodeSent ? (
    <CodeStep
      email={email}
      onBack={() => setProgress({ email, isCodeSent: false })}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(address) =>
        setProgress({ email: address, isCodeSent: true })
      }
    />
  );
}
