import { FormProvider } from "react-hook-form";
import { useDiscardGuard } from "../../hooks/useDiscardGuard.js";
import StackScreen from "../screen/StackScreen.js";
import FormFooter from "./FormFooter.js";
import { EnterKeyContext } from "./Input.js";

/**
 * A StackScreen around a form from useAppForm. `summary` sits above the button,
 * and `buttons` replace it.
 * Leave `submitsOnEnter` off where a half-finished form is valid, as an order is.
 */
export default function FormScreen({
  form,
  submitLabel,
  summary,
  buttons,
  submitsOnEnter,
  children,
  ...screenProps
}) {
  useDiscardGuard(form);
  return (
    <FormProvider {...form}>
      <StackScreen
        {...screenProps}
        footer={
          <>
            {summary}
            <FormFooter form={form} submitLabel={submitLabel}>
              {buttons}
            </FormFooter>
          </>
        }
      >
        <EnterKeyContext value={submitsOnEnter ? form.submit : undefined}>
          {children}
        </EnterKeyContext>
      </StackScreen>
    </FormProvider>
  );
}
