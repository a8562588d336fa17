import { FormProvider } from "react-hook-form";
import { useDiscardGuard } from "../../hooks/useDiscardGuard.js";
import StackScreen from "../screen/StackScreen.js";
import FormFooter from "./FormFooter.js";

/** A StackScreen around a form from useAppForm. `summary` sits above the button. */
export default function FormScreen({
  form,
  submitLabel,
  summary,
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
            <FormFooter form={form} submitLabel={submitLabel} />
          </>
        }
      />
    </FormProvider>
  );
}
