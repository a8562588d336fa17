import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { codeRequestSchema } from "@drumside/domain/team/signIn.js";
import { FormProvider } from "react-hook-form";
import Card from "../../components/Card.js";
import EmailField from "../../components/form/EmailField.js";
import FormFooter from "../../components/form/FormFooter.js";
import Notice from "../../components/Notice.js";
import { useAppForm } from "../../hooks/useAppForm.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import SignInLayout from "./SignInLayout.js";

export default function EmailStep({ initialEmail, onCodeSent }) {
  const { SignInFooter } = useServices();
  const isWide = useIsWide();
  const hasExpired = useSession((state) => state.hasExpired);
  const requestSignInCode = useSession((state) => state.requestSignInCode);
  const form = useAppForm({
    defaultValues: { email: initialEmail },
    async save(values) {
      const { email } = parseInput(codeRequestSchema, values);
      await requestSignInCode(email);
      return email;
    },
    onSaved: onCodeSent,
  });

  return (
    <SignInLayout
      title="Sign in"
      introduction="Enter your work e-mail and we will send you a one-time code."
    >
      {hasExpired && (
        <Notice
          tone="amber"
          message="Your session has ended. Changes you saved are kept, and sync when you sign in again."
        />
      )}
      <FormProvider {...form}>
        <Card>
          <EmailField
            label="E-mail address"
            autoComplete="email"
            autoFocus={isWide}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
        </Card>
      </FormProvider>
      <FormFooter
        form={form}
        submitLabel={form.formState.errors.root ? "Try again" : "Send code"}
      />
      {SignInFooter && <SignInFooter />}
    </SignInLayout>
  );
}
