import assert from "node:assert/strict";
import { test } from "node:test";
import {
  payInvoices,
  refundInvoice,
  reversePayment,
} from "@drumside/domain/invoicing/payments.js";
import { setUpInvoicing } from "../../support/invoicing.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

/** A customer with two invoices of 100, the older one first. */
async function openAccount(settings) {
  const roastery = await setUpInvoicing(createMemoryRoastery(settings));
  const { id: customerId } = await roastery.addCustomer();
  const invoices = [
    await roastery.addInvoice({ customerId, date: "2026-01-05" }),
    await roastery.addInvoice({ customerId, date: "2026-02-05" }),
  ];
  const invoiceIds = invoices.map(({ id }) => id);
  return {
    roastery,
    invoices,
    payBoth: (amount) =>
      roastery.saveRecord(payInvoices, {
        customerId,
        invoiceIds: [...invoiceIds].reverse(),
        amount,
      }),
    listBalances: () =>
      invoiceIds.map((id) => roastery.records.get("invoices", id).balance),
  };
}

test("one payment covers the oldest invoice first", async () => {
  const { payBoth, listBalances } = await openAccount();

  await payBoth("130");

  assert.deepEqual(listBalances(), ["0.00", "70.00"]);
});

test("more than is owed is kept as credit", async () => {
  const { payBoth, listBalances } = await openAccount();

  await payBoth("230");

  assert.deepEqual(listBalances(), ["0.00", "-30.00"]);
});

for (const [title, amount, expectedBalance] of [
  ["repeats an unseen one is refused", "40", "60.00"],
  ["an unseen one makes too large is refused", "100", "60.00"],
  ["fits beside an unseen one is kept", "25", "35.00"],
]) {
  test(`a payment that ${title}`, async () => {
    const { roastery, invoices, listBalances } = await openAccount();
    const pay = (paid) =>
      roastery.addPayment(invoices[0], paid, { seenPaidTotal: "0" });
    await pay("40");

    await pay(amount).catch(({ message }) => assert.match(message, /teammate/));

    assert.equal(listBalances()[0], expectedBalance);
  });
}

test("an IBAN with a wrong digit is refused", async () => {
  const saveAccount = (bankAccount) =>
    setUpInvoicing(createMemoryRoastery(), { bankAccount });
  await saveAccount("DE89 3704 0044 0532 0130 00");
  await saveAccount("Routing 021000021, account 1234567");
  await assert.rejects(
    saveAccount("DE89 3704 0044 0532 0130 01"),
    /typing error/,
  );
});

test("credit on one invoice pays another", async () => {
  const { roastery, invoices, payBoth, listBalances } = await openAccount();
  await roastery.addPayment(invoices[1], "140");

  await payBoth("0");

  assert.deepEqual(listBalances(), ["60.00", "0.00"]);
});

test("a payment that two people reverse is reversed once", async () => {
  const { roastery, payBoth, listBalances } = await openAccount();
  const { id } = await payBoth("130");

  await roastery.runCommand(reversePayment, { id });
  await roastery.runCommand(reversePayment, { id });

  assert.deepEqual(listBalances(), ["100.00", "100.00"]);
});

test("a refund cannot be more than the credit", async () => {
  const { roastery, invoices } = await openAccount();
  await roastery.addPayment(invoices[0], "110");

  await assert.rejects(
    roastery.runCommand(refundInvoice, {
      invoiceId: invoices[0].id,
      amount: "10.01",
    }),
    { code: "invalid_amount" },
  );
});

test("a payment of nothing is refused", async () => {
  const { roastery, invoices } = await openAccount();

  await assert.rejects(roastery.addPayment(invoices[0], "0"), {
    message: "Amount must be more than 0",
  });
});

test("a payment in yen has no decimals", async () => {
  const { roastery, invoices } = await openAccount({ currency: "JPY" });

  await assert.rejects(roastery.addPayment(invoices[0], "10.50"), {
    message: "An amount in JPY has no decimals",
  });
});
