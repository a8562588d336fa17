import Segments from "../Segments.js";
import Field from "./Field.js";

export default function SegmentField({ options, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      {({ value, onChange }) => (
        <Segments
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
