import { colors, fonts, sizes } from "../theme/index.js";

export default function DateInput({ label, value, maxDate, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value ?? ""}
      max={maxDate}
      onChange={({ target }) => onChange(target.value || null)}
      style={INPUT_STYLE}
    />
  );
}

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: sizes.touchTarget,
  padding: 0,
  border: 0,
  // InputBox shows the focus.
  outline: 0,
  background: "none",
  color: colors.text,
  font: `16px ${fonts.regular}`,
};
