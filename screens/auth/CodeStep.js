import { parseInput } from "@drumside/domain/changes/parseInput.js";
import {
  codeVerificationSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "@drumside/domain/team/signIn.js";
import { FormProvider } from "react-hook-form";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import FormFooter from "../../components/form/FormFooter.js";
import { useAppForm } from "../../hooks/useAppForm.js";
import { useSession } from "../../hooks/useSession.js";
import ChangeAddressButton from "./ChangeAddressButton.js";
import CodeField from "./CodeField.js";
import ResendCode from "./ResendCode.js";
import SignInLayout from "./SignInLayout.js";

// The code was right and is now used up, so there is nothing left to type.
const ACCOUNT_REFUSAL_CODES = ["no_workspace", "unconfirmed"];

export default function CodeStep({ email, sentAtMs, onChoiceNeeded, onLeave }) {
  const signIn = useSession((state) => state.signIn);
  const form = useAppForm({
    defaultValues: { email, code: "" },
    save: verifyCode,
  });

  async function verifyCode(values) {
    try {
      const { code } = parseInput(codeVerificationSchema, values);
      const choice = await signIn(email, code);
      if (choice) onChoiceNeeded(choice);
    } catch (error) {
      if (error.code === "invalid_code") form.setValue("code", "");
      if (!ACCOUNT_REFUSAL_CODES.includes(error.code)) throw error;
      onLeave(error);
    }
  }

  return (
    <SignInLayout
      title="Check your e-mail"
      introduction={[
        `We sent a ${SIGN_IN_CODE_LENGTH}-digit code to `,
        <AppText key="email" variant="strong">
          {email}
        </AppText>,
        `, if it belongs to a roastery. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      ]}
    >
      <FormProvider {...form}>
        <Card>
          <CodeField name="code" onComplete={form.submit} />
          <ResendCode email={email} sentAtMs={sentAtMs} onSent={form.reset} />
        </Card>
      </FormProvider>
      <FormFooter form={form} submitLabel="Sign in" />
      <ChangeAddressButton onLeave={onLeave} />
    </SignInLayout>
  );
}
