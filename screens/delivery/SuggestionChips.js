import { useController } from "react-hook-form";
import ChipRow from "../../components/ChipRow.js";

/** Chips that fill the text field `name` with one of `suggestions`. */
export default function SuggestionChips({ name, label, suggestions }) {
  const { field } = useController({ name });
  if (suggestions.length === 0) return null;
  return (
    <ChipRow
      label={label}
      options={suggestions.map((value) => ({ value, label: value }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
