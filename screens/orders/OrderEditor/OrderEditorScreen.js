import { buildRepeatFields } from "@drumside/domain/orders/repeatOrder.js";
import { useState } from "react";
import Card from "../../../components/Card.js";
import FormScreen from "../../../components/form/FormScreen.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import {
  useEngine,
  useOpenChange,
  useRoastery,
} from "../../../hooks/useWorkspace.js";
import ChangeEditor from "./ChangeEditor.js";
import CustomerField from "./CustomerField.js";
import DeliveryFields from "./DeliveryFields.js";
import LineList from "./LineList.js";
import RepeatButton from "./RepeatButton.js";
import RepeatNotice from "./RepeatNotice.js";
import RunningTotal from "./RunningTotal.js";
import SaveButtons from "./SaveButtons.js";
import { useCloseEditor } from "./useCloseEditor.js";
import { useOrderForm } from "./useOrderForm.js";

function OrderEditor({
  order,
  failedChange,
  theirKeys,
  customerId,
  repeatsOrderId,
}) {
  const engine = useEngine();
  const { today } = useFormat();
  const roastery = useRoastery();
  const [repeatedId, setRepeatedId] = useState(repeatsOrderId);
  const repeatedOrder = useRecord("orders", repeatedId);
  const getRepeatFields = (lastOrder) =>
    buildRepeatFields(engine.getRecords(), lastOrder, { today, roastery });
  const [initialFields] = useState(() =>
    repeatedOrder ? getRepeatFields(repeatedOrder) : { customerId },
  );
  // Typed lines must stay in view if a teammate confirms the order meanwhile.
  const [isDraft] = useState(!order || order.status === "draft");

  const isNew = !order && !failedChange?.payload.replacesOrderId;

  const closeEditor = useCloseEditor(isDraft);
  const form = useOrderForm({
    order,
    failedChange,
    theirKeys,
    initialFields,
    onSaved: closeEditor,
  });

  function repeatOrder(lastOrder) {
    const fields = getRepeatFields(lastOrder);
    const { lines, dueDate, note } = form.getValues();
    form.reset(
      {
        ...form.getValues(),
        ...fields,
        lines: [...fields.lines, ...lines],
        dueDate: dueDate ?? fields.dueDate,
        note: note || fields.note,
      },
      { keepDefaultValues: true },
    );
    setRepeatedId(lastOrder.id);
  }

  return (
    <FormScreen
      form={form}
      title={order ? `Edit ${order.number ?? "order"}` : "New order"}
      buttons={isNew ? <SaveButtons form={form} /> : undefined}
      summary={isDraft && <RunningTotal />}
      submitLabel={isDraft ? "Save draft" : "Save"}
    >
      {isDraft && (
        <>
          {repeatedOrder && <RepeatNotice order={repeatedOrder} />}
          <Card>
            <CustomerField />
          </Card>
          <LineList />
          {!order && <RepeatButton onRepeat={repeatOrder} />}
        </>
      )}
      <Card>
        <DeliveryFields />
      </Card>
    </FormScreen>
  );
}

export default function OrderEditorScreen({ route }) {
  const { orderId, changeId, customerId, replacesOrderId, repeatsOrderId } =
    route.params ?? {};
  const order = useRecord("orders", orderId);
  const failedChange = useOpenChange(changeId);
  const original = useRecord("orders", replacesOrderId);
  if ((orderId && !order) || (replacesOrderId && !original)) {
    return <MissingRecordScreen noun="order" />;
  }
  if (original) {
    return <ChangeEditor original={original} failedChange={failedChange} />;
  }
  return (
    <OrderEditor
      order={order}
      failedChange={failedChange}
      theirKeys={route.params?.theirKeys?.split(",")}
      customerId={customerId}
      repeatsOrderId={repeatsOrderId}
    />
  );
}
