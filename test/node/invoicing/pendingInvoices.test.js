import assert from "node:assert/strict";
import { test } from "node:test";
import { allocatePayment } from "@drumside/domain/invoicing/allocatePayment.js";

const createInvoice = (id, number, time) => ({
  id,
  number,
  date: "2027-01-11",
  issuedAt: `2027-01-11T${time}:00.000Z`,
  balance: "10.00",
});

test("a payment reaches invoices without a number in the order that the server will number them", () => {
  const invoices = [
    createInvoice("last", null, "11:00"),
    createInvoice("second", null, "10:00"),
    createInvoice("first", "INV-0007", "09:00"),
  ];

  assert.deepEqual(allocatePayment(invoices, "15.00"), [
    { invoiceId: "first", amount: "10.00" },
    { invoiceId: "second", amount: "5.00" },
  ]);
});
