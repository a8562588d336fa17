import { lineSchema } from "@drumside/domain/orders/orderLines.js";
import { buildRepeatFields } from "@drumside/domain/orders/repeatOrder.js";
import { buildReplacementFields } from "@drumside/domain/orders/replacement.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import Card from "../../../components/Card.js";
import FormScreen from "../../../components/form/FormScreen.js";
import Notice from "../../../components/Notice.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import {
  useEngine,
  useOpenChange,
  useRoastery,
} from "../../../hooks/useWorkspace.js";
import OrderTotal from "../OrderTotal.js";
import CustomerField from "./CustomerField.js";
import DeliveryFields from "./DeliveryFields.js";
import LineList from "./LineList.js";
import RepeatButton from "./RepeatButton.js";
import RepeatNotice from "./RepeatNotice.js";
import { useCloseEditor } from "./useCloseEditor.js";
import { useOrderForm } from "./useOrderForm.js";

function RunningTotal() {
  const lines = useWatch({ name: "lines" });
  return (
    <OrderTotal
      lines={lines.flatMap((line) => lineSchema.safeParse(line).data ?? [])}
    />
  );
}

function getTitle(order, original) {
  if (order) return `Edit ${order.number ?? "order"}`;
  return original ? `Replace ${original.number ?? "order"}` : "New order";
}

function OrderEditor({
  order,
  failedChange,
  theirKeys,
  customerId,
  replacesOrderId,
  repeatsOrderId,
}) {
  const engine = useEngine();
  const { today } = useFormat();
  const roastery = useRoastery();
  const original = useRecord("orders", replacesOrderId);
  const [repeatedId, setRepeatedId] = useState(repeatsOrderId);
  const repeatedOrder = useRecord("orders", repeatedId);
  const getRepeatFields = (lastOrder) =>
    buildRepeatFields(engine.getRecords(), lastOrder, { today, roastery });
  const [initialFields] = useState(() => {
    if (original) return buildReplacementFields(original);
    return repeatedOrder ? getRepeatFields(repeatedOrder) : { customerId };
  });
  // Typed lines must stay in view if a teammate confirms the order meanwhile.
  const [isDraft] = useState(!order || order.status === "draft");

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
      title={getTitle(order, original)}
      summary={isDraft && <RunningTotal />}
      submitLabel={isDraft ? "Save draft" : "Save"}
    >
      {isDraft && (
        <>
          {original && (
            <Notice
              icon="swap-horizontal"
              message="The original is cancelled only when this draft is confirmed."
            />
          )}
          {repeatedOrder && <RepeatNotice order={repeatedOrder} />}
          <Card>
            <CustomerField />
          </Card>
          <LineList />
          {!order && !original && <RepeatButton onRepeat={repeatOrder} />}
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
  if (orderId && !order) return <MissingRecordScreen noun="order" />;
  return (
    <OrderEditor
      order={order}
      failedChange={failedChange}
      theirKeys={route.params?.theirKeys?.split(",")}
      customerId={customerId}
      replacesOrderId={replacesOrderId}
      repeatsOrderId={repeatsOrderId}
    />
  );
}
