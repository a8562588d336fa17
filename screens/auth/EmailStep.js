import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { codeRequestSchema } from "@drumside/domain/team/signIn.js";
import { FormProvider } from "react-hook-form";
import Card from "../../components/Card.js";
import EmailField from "../../components/form/EmailField.js";
import FormFooter from "../../components/form/FormFooter.js";
import { useAppForm } from "../../hooks/useAppForm.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import SessionNotice from "./SessionNotice.js";
import SignInLayout from "./SignInLayout.js";

export default function EmailStep({ initialEmail, refusal }) {
  const { SignInFooter } = useServices();
  const isWide = useIsWide();
  const requestSignInCode = useSession((state) => state.requestSignInCode);
  const form = useAppForm({
    defaultValues: { email: initialEmail },
    save: (values) =>
      requestSignInCode(parseInput(codeRequestSchema, values).email),
  });

  return (
    <SignInLayout
      title="Sign in"
      introduction="Enter your work e-mail and we will send you a one-time code."
    >
      <SessionNotice refusal={refusal} />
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
