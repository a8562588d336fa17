import { useController } from "react-hook-form";
import {
  KeyboardController,
  useKeyboardState,
} from "react-native-keyboard-controller";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import FormFooter from "../../components/form/FormFooter.js";
import Row from "../../components/Row.js";
import { presets } from "../../theme/index.js";
import SignaturePad from "./SignaturePad.js";

/** The pad of the form value `signature`, and Save. A small phone has no room for them and a keyboard. */
export default function SignatureFooter({ form }) {
  const { field } = useController({ name: "signature" });
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) {
    return (
      <Button
        label="Next: sign"
        variant="secondary"
        onPress={() => KeyboardController.dismiss()}
      />
    );
  }
  return (
    <>
      <Row>
        <AppText variant="label" style={presets.fill}>
          Signature
        </AppText>
        <Button
          label="Clear"
          variant="text"
          isCompact
          disabled={!field.value}
          onPress={() => field.onChange(null)}
        />
      </Row>
      <SignaturePad value={field.value} onChange={field.onChange} />
      <FormFooter
        form={form}
        submitLabel={field.value ? "Save delivery" : "Save without a signature"}
      />
    </>
  );
}
