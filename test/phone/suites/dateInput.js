import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { FormatContext } from "../../../hooks/useFormat.js";
import DateInput from "../../../services/DateInput.js";
import { pressButton } from "../support/actions.js";

function renderDateInput(value) {
  const onChange = jest.fn();
  render(
    <FormatContext value={{ formatCalendarDate: String }}>
      <DateInput
        label="Date"
        value={value}
        today="2027-03-10"
        onChange={onChange}
      />
    </FormatContext>,
  );
  return onChange;
}

const pickDate = Platform.select({
  ios: (date) =>
    fireEvent(screen.getByLabelText("Date"), "change", {
      nativeEvent: { timestamp: date.getTime() },
    }),
  android(date) {
    mockAndroidDialogDateChange(date);
    return pressButton(/^Date:/);
  },
});

test.each([0, 23])("a day picked at hour %i stays that day", async (hour) => {
  const onChange = renderDateInput("2027-03-10");
  await pickDate(new Date(2027, 2, 4, hour, 30));
  expect(onChange).toHaveBeenCalledWith("2027-03-04");
});

test("an empty date can be set", async () => {
  const onChange = renderDateInput(null);
  mockAndroidDialogDateChange(new Date(2027, 2, 10));
  await pressButton("Date: Choose a date");
  expect(onChange).toHaveBeenCalledWith("2027-03-10");
});
