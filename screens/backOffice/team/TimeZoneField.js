import {
  formatTimeZone,
  listTimeZones,
  searchTimeZones,
} from "@drumside/domain/team/timeZones.js";
import PickerField from "../../../components/form/PickerField.js";
import PickerSheet from "../../../components/sheet/PickerSheet.js";
import { useSheet } from "../../../hooks/useSheet.js";

export default function TimeZoneField() {
  const openSheet = useSheet();
  const pickItem = () =>
    openSheet(PickerSheet, {
      title: "Choose a time zone",
      noun: "time zones",
      placeholder: "City or zone",
      items: listTimeZones(),
      searchItems: searchTimeZones,
      describeItem: ({ id, longName }) => ({
        title: formatTimeZone(id),
        subtitle: longName,
      }),
    });
  return (
    <PickerField
      name="timeZone"
      label="Time zone"
      hint="Decides when the roastery's day begins, on every device. A change applies from now on, and past days stay as they were."
      picker={{ pickItem, getLabel: formatTimeZone }}
    />
  );
}
