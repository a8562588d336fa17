import DetailList from "../../../components/DetailList.js";
import SelectField from "../../../components/form/SelectField.js";
import TextField from "../../../components/form/TextField.js";
import { statuses } from "../../../theme/index.js";
import { listOptions } from "../../../utils/listOptions.js";

export default function MemberFields({ record }) {
  return (
    <>
      {record && (
        <DetailList
          details={{
            "E-mail": record.email,
            Access: record.isActive ? "Active" : "Deactivated",
          }}
        />
      )}
      <TextField name="name" label="Name" autoCapitalize="words" />
      <SelectField
        name="role"
        label="Role"
        hint="Everyone uses every tab. Sales and admins can cancel orders. Admins manage the team and settings."
        options={listOptions(statuses.role)}
      />
    </>
  );
}
