import { formatLabelCode } from "../codes/labelCode.js";
import { formatDateWithYear } from "../values/createFormat.js";

/** The record kinds that have labels, with the type in their `rc:` code. */
export const LABEL_KINDS = {
  lots: {
    type: "lot",
    describeRecord: (lot) => ({
      title: lot.code,
      subtitle: lot.origin,
      details: [
        `Arrived ${formatDateWithYear(lot.arrivedAt)}`,
        lot.producer,
        [lot.process, lot.variety].filter(Boolean).join(" · "),
        lot.icoMark && `ICO ${lot.icoMark}`,
      ],
    }),
  },
  orders: {
    type: "order",
    describeRecord(order, records) {
      const customer = records.get("customers", order.customerId);
      return {
        title: order.number,
        subtitle: customer.name,
        details: [
          customer.address,
          order.dueDate && `Due ${formatDateWithYear(order.dueDate)}`,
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
export function getLabelContent(kind, record, records) {
  const { type, describeRecord } = LABEL_KINDS[kind];
  const { title, subtitle, details } = describeRecord(record, records);
  return {
    barcodeText: formatLabelCode(type, record.code),
    code: record.code,
    title,
    subtitle,
    details: details.filter(Boolean).join("\n"),
  };
}
