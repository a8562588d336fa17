import { formatLabelCode } from "../codes/labelCode.js";
import { getRecipient } from "../delivery/getRecipient.js";
import { formatPrintedDate } from "../team/printFormat.js";

/** The record kinds that have labels, with the type in their `rc:` code. */
export const LABEL_KINDS = {
  lots: {
    type: "lot",
    describeRecord: (lot, { roastery }) => ({
      title: lot.code,
      subtitle: lot.origin,
      details: [
        `Arrived ${formatPrintedDate(lot.arrivedAt, roastery)}`,
        lot.producer,
        [lot.process, lot.variety].filter(Boolean).join(" · "),
        lot.icoMark && `ICO ${lot.icoMark}`,
      ],
    }),
  },
  orders: {
    type: "order",
    describeRecord(order, { records, roastery }) {
      const recipient = getRecipient(records, order);
      return {
        title: order.number,
        subtitle: recipient.name,
        details: [
          recipient.address,
          order.dueDate && `Due ${formatPrintedDate(order.dueDate, roastery)}`,
        ],
      };
    },
  },
  customers: {
    type: "cust",
    describeRecord: (customer) => ({
      title: customer.code,
      subtitle: customer.name,
      details: [customer.address],
    }),
  },
};

export function getLabelKind(type) {
  return Object.keys(LABEL_KINDS).find(
    (kind) => LABEL_KINDS[kind].type === type,
  );
}

/** What a record's label says. Both of its barcodes hold `barcodeText`. */
export function getLabelContent(kind, record, { records, roastery }) {
  const { type, describeRecord } = LABEL_KINDS[kind];
  const { title, subtitle, details } = describeRecord(record, {
    records,
    roastery,
  });
  return {
    barcodeText: formatLabelCode(type, record.code),
    code: record.code,
    title,
    subtitle,
    details: details.filter(Boolean).join("\n"),
  };
}
