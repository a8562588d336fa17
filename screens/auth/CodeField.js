import { SIGN_IN_CODE_LENGTH } from "@drumside/domain/team/signIn.js";
import { useController } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";
import AppText from "../../components/AppText.js";
import FieldFrame from "../../components/form/FieldFrame.js";
import Row from "../../components/Row.js";
import { colors, radii } from "../../theme/index.js";

const LABEL = "One-time code";

/** One input lies over the six boxes, so paste and autofill work as usual. */
export default function CodeField({ name, onComplete }) {
  const { field, fieldState } = useController({ name });

  function changeText(text) {
    const digits = text.replace(/\D/g, "");
    const isPasted = digits.length - field.value.length === SIGN_IN_CODE_LENGTH;
    const code = isPasted
      ? digits.slice(-SIGN_IN_CODE_LENGTH)
      : digits.slice(0, SIGN_IN_CODE_LENGTH);
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) onComplete();
  }

  return (
    <FieldFrame label={LABEL} error={fieldState.error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === field.value.length && styles.activeBox,
              ]}
            >
              <AppText variant="tabTitle">{field.value[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label={LABEL}
          value={field.value}
          onChangeText={changeText}
          onSubmitEditing={onComplete}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 58,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.tile,
    backgroundColor: colors.input,
  },
  activeBox: {
    borderColor: colors.primary,
    backgroundColor: colors.surfaceTint,
  },
  // iOS ignores touches on a view with an opacity of 0.01 or less.
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: 0.02,
    fontSize: 16,
    color: colors.surface,
  },
});
