import { MAX_INTERVAL_WEEKS } from "@drumside/domain/limits.js";
import { buildStandingFields } from "@drumside/domain/standing/fromOrder.js";
import {
  createStandingOrder,
  updateStandingOrder,
} from "@drumside/domain/standing/standingOrder.js";
import { useNavigation } from "@react-navigation/native";
import Card from "../../components/Card.js";
import DateField from "../../components/form/DateField.js";
import FailureNotice from "../../components/form/FailureNotice.js";
import FormScreen from "../../components/form/FormScreen.js";
import PickerField from "../../components/form/PickerField.js";
import SelectField from "../../components/form/SelectField.js";
import TextField from "../../components/form/TextField.js";
import RecordPills from "../../components/RecordPills.js";
import MissingRecordScreen from "../../components/screen/MissingRecordScreen.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordForm } from "../../hooks/useRecordForm.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import { useRecord } from "../../hooks/useRecords.js";
import {
  useEngine,
  useOpenChange,
  useRoastery,
} from "../../hooks/useWorkspace.js";
import { showToast } from "../../store/toastStore.js";
import ArchiveButton from "../backOffice/editors/ArchiveButton.js";
import PausesCard from "./PausesCard.js";
import ScheduleSummary from "./ScheduleSummary.js";
import UsualLines from "./UsualLines.js";
import WeekdayField from "./WeekdayField.js";

const STANDING_ORDER_FORM = {
  create: createStandingOrder,
  update: updateStandingOrder,
  emptyFields: {
    customerId: null,
    lines: [],
    weekdays: [],
    intervalWeeks: 1,
    startDate: null,
    pauses: [],
    poNumber: "",
    note: "",
    // Only a failed change has these, and its correction keeps them.
    baseLines: null,
    basePauses: null,
  },
  keepsOpenedFields: true,
  toFields: (values, opened) => ({
    ...values,
    baseLines: opened.baseLines ?? opened.lines,
    basePauses: opened.basePauses ?? opened.pauses,
  }),
};

const INTERVAL_OPTIONS = Array.from(
  { length: MAX_INTERVAL_WEEKS },
  (_, index) => ({
    value: index + 1,
    label: index === 0 ? "Every week" : `Every ${index + 1} weeks`,
  }),
);

function StandingOrderEditor({ record, failedChange, initialFields }) {
  const navigation = useNavigation();
  const customerPicker = useRecordPicker("customers");
  const form = useRecordForm(STANDING_ORDER_FORM, {
    record,
    failedChange,
    initialFields,
    onSaved() {
      showToast("Standing order saved");
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={record ? "Standing order" : "New standing order"}
      submitLabel="Save standing order"
    >
      <FailureNotice change={failedChange} />
      <Card>
        {record && <RecordPills record={record} />}
        <PickerField
          name="customerId"
          label="Customer"
          placeholder="Choose a customer"
          picker={customerPicker}
        />
        <WeekdayField />
        <SelectField
          name="intervalWeeks"
          label="How often"
          options={INTERVAL_OPTIONS}
        />
        <DateField name="startDate" label="Starting" />
        {!record?.isArchived && <ScheduleSummary standingOrder={record} />}
      </Card>
      <UsualLines />
      <PausesCard />
      <Card title="On every order">
        <TextField name="poNumber" label="PO number" placeholder="Optional" />
        <TextField name="note" label="Note" placeholder="Optional" multiline />
      </Card>
      {record && (
        <ArchiveButton
          command={updateStandingOrder}
          noun="standing order"
          record={record}
        />
      )}
    </FormScreen>
  );
}

export default function StandingOrderEditorScreen({ route }) {
  const { standingOrderId, changeId, customerId, orderId } = route.params ?? {};
  const engine = useEngine();
  const roastery = useRoastery();
  const { today } = useFormat();
  const record = useRecord("standingOrders", standingOrderId);
  const order = useRecord("orders", orderId);
  const failedChange = useOpenChange(changeId);
  if (standingOrderId && !record) {
    return <MissingRecordScreen noun="standing order" />;
  }
  return (
    <StandingOrderEditor
      // A link can change the params of an editor that is already open.
      key={[standingOrderId, changeId, orderId].join()}
      record={record}
      failedChange={failedChange}
      initialFields={
        order
          ? buildStandingFields(engine.getRecords(), order, { today, roastery })
          : { customerId, startDate: today }
      }
    />
  );
}
