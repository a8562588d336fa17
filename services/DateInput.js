import { fromLocalDate, toLocalDate } from "@drumside/domain/values/dates.js";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import AppText from "../components/AppText.js";
import Icon from "../components/Icon.js";
import Touchable from "../components/Touchable.js";
import { useFormat } from "../hooks/useFormat.js";
import { colors, presets } from "../theme/index.js";

/** The system's date picker. `value`, `today` and `maxDate` are YYYY-MM-DD. */
export default function DateInput({ label, value, today, maxDate, onChange }) {
  const { formatCalendarDate } = useFormat();
  const pickerProps = {
    mode: "date",
    value: toLocalDate(value ?? today),
    maximumDate: maxDate ? endOfDay(toLocalDate(maxDate)) : undefined,
    onValueChange: (event, date) => onChange(fromLocalDate(date)),
  };

  // iOS's compact picker opens its own calendar, but cannot show an empty value.
  if (Platform.OS === "ios" && value) {
    return (
      <View style={styles.row}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accentColor={colors.primary}
          accessibilityLabel={label}
        />
      </View>
    );
  }

  function showPicker() {
    Keyboard.dismiss();
    if (Platform.OS === "ios") onChange(today);
    else DateTimePickerAndroid.open(pickerProps);
  }

  const text = value ? formatCalendarDate(value) : "Choose a date";
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={showPicker}
      style={styles.row}
    >
      <AppText style={[presets.inputText, !value && styles.placeholder]}>
        {text}
      </AppText>
      <Icon name="calendar-outline" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center" },
  placeholder: { color: colors.textSecondary },
});
