import { WEEKDAY_NAMES } from "@drumside/domain/standing/schedule.js";
import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import Field from "../../components/form/Field.js";
import Row from "../../components/Row.js";
import Touchable from "../../components/Touchable.js";
import { colors, radii, sizes, spacing, tones } from "../../theme/index.js";

function WeekdayToggle({ label, isChecked, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      isRepeatable
      onPress={onPress}
      style={[styles.toggle, isChecked && styles.checked]}
    >
      <AppText variant="label" color={isChecked ? colors.onPrimary : undefined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const toggleWeekday = (weekdays, weekday) =>
  weekdays.includes(weekday)
    ? weekdays.filter((other) => other !== weekday)
    : [...weekdays, weekday].sort();

export default function WeekdayField() {
  return (
    <Field name="weekdays" label="Delivered on">
      {({ value, onChange }) => (
        <Row isWrapping role="group" aria-label="Delivered on">
          {WEEKDAY_NAMES.map((label, index) => (
            <WeekdayToggle
              key={label}
              label={label}
              isChecked={value.includes(index + 1)}
              onPress={() => onChange(toggleWeekday(value, index + 1))}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 56,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.small,
    borderWidth: 1,
    borderColor: tones.violet.border,
    borderRadius: radii.round,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
