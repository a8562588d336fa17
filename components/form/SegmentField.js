import Segments from "../Segments.js";
import Field from "./Field.js";

/** `fallbackValue` is shown as selected while the form's value is not an option. */
export default function SegmentField({
  options,
  fallbackValue,
  canWrap,
  onSelected,
  ...fieldProps
}) {
  return (
    <Field {...fieldProps}>
      {({ value, onChange }) => (
        <Segments
          label={fieldProps.label}
          options={options}
          value={
            options.some((option) => option.value === value)
              ? value
              : fallbackValue
          }
          canWrap={canWrap}
          onChange={(newValue) => {
            onChange(newValue);
            onSelected?.(newValue);
          }}
        />
      )}
    </Field>
  );
}
