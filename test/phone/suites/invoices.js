import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { issueInvoice } from "@drumside/domain/invoicing/issueInvoice.js";
import { INITIAL_NUMBERING } from "@drumside/domain/invoicing/numbering.js";
import { payInvoice } from "@drumside/domain/invoicing/payments.js";
import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { DAY_MS } from "@drumside/domain/values/dates.js";
import { act, screen, waitFor } from "@testing-library/react-native";
import { setUpInvoicing } from "../../support/invoicing.js";
import {
  expectNoText,
  expectText,
  fillField,
  fillFields,
  findButton,
  findHeading,
  pressButton,
  pressCheckbox,
  pressRadio,
  queryButton,
  selectOption,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

const OLD_DATE = "2026-01-05";

/** No record is past retention, so the server has none to add. */
function openInvoicing({ roastery, apiMocks }) {
  apiMocks.fetchReadyOrders = async () => ({ records: {} });
  apiMocks.fetchInvoice = async () => ({ records: {} });
  return setUpInvoicing(roastery);
}

async function openInvoice(phone, fields) {
  const invoice = await (await openInvoicing(phone)).addInvoice(fields);
  await phone.openScreen({ invoiceId: invoice.id });
  return invoice;
}

testScreen(
  "InvoiceDetail",
  "asks before repeating a teammate's payment",
  async (phone) => {
    const { id: invoiceId } = await openInvoice(phone);
    await pressButton("Record payment");
    await act(() =>
      phone.roastery.runCommand(payInvoice, { invoiceId, amount: 100 }),
    );
    await pressButton("Save payment");
    await expectText(/A teammate recorded a payment/);
    await pressButton("Save payment");
    await phone.expectStoredRecord("invoices", invoiceId, {
      balance: "-100.00",
    });
  },
);

testScreen(
  "Invoices",
  "names shipped orders from before invoicing began",
  async (phone) => {
    const roastery = await openInvoicing(phone);
    const at = new Date(Date.now() - 3 * DAY_MS).toISOString();
    await roastery.addShippedOrder({ at });
    await phone.openScreen();
    await expectText(/^This leaves out 1 order/);
  },
);

testScreen("NeedsALook", "leads to an overdue account", async (phone) => {
  await (await openInvoicing(phone)).addInvoice({ date: OLD_DATE });
  await phone.openScreen();
  await pressButton(/1 invoice, since/);
  await findHeading("Invoices and payments");
});

testScreen(
  "InvoiceSettings",
  "turns invoicing on from today",
  async (phone) => {
    await phone.openScreen();
    await pressButton(/^Country/);
    await pressButton(/Albania/);
    await pressButton("Save settings");

    await phone.expectStoredRecord("roasteries", phone.roastery.id, {
      billing: { legalName: "Test Roasters", countryCode: "AL" },
      invoicingFrom: expect.any(String),
    });
  },
);

testScreen("InvoiceSettings", "asks for the country", async (phone) => {
  await phone.openScreen();
  await pressButton("Save settings");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Choose a country",
  );
});

testScreen(
  "InvoiceSettings",
  "gives every coffee a tax rate",
  async (phone) => {
    const { id } = await phone.roastery.addProduct();
    await phone.openScreen();
    await pressButton(/Tax rates/);
    await fillField("Coffee", "5.5");
    await pressButton("Save rates");

    await phone.expectStoredRecord("products", id, { taxRatePct: "5.5" });
  },
);

testScreen(
  "CustomerBilling",
  "keeps a teammate's edit of another detail",
  async (phone) => {
    const { addCustomer, runCommand } = phone.roastery;
    const { id } = await addCustomer();
    await phone.openScreen({ customerId: id });
    await fillField("City", "Austin");
    await act(() =>
      runCommand(updateCustomer, { id, billing: { taxId: "12-345" } }),
    );
    await pressButton("Save details");

    await phone.expectStoredRecord("customers", id, {
      billing: { city: "Austin", taxId: "12-345" },
    });
  },
);

testScreen("CustomerBilling", "saves terms and an exemption", async (phone) => {
  const { id: customerId } = await phone.roastery.addCustomer();
  await phone.openScreen({ customerId });
  await fillField("Days to pay", "30");
  await selectOption("Tax exemption", "Resale");
  await pressButton("Save details");

  await phone.expectStoredRecord("customers", customerId, {
    paymentTermsDays: 30,
    taxExemption: "resale",
  });
});

testScreen(
  "OrderDetail",
  "offers no invoice until invoicing is set up",
  async (phone) => {
    const order = await phone.roastery.addConfirmedOrder({
      fulfillment: "shipped",
    });
    await phone.openScreen({ orderId: order.id });
    await findHeading(order.number);

    expect(queryButton(/Invoice/)).toBeNull();
  },
);

testScreen(
  "InvoiceOrder",
  "issues the invoice that it previews",
  async (phone) => {
    const roastery = await openInvoicing(phone);
    const order = await roastery.addShippedOrder({
      lines: [{ taxRatePct: 7 }],
    });
    await phone.openScreen({ orderId: order.id });
    await expectText("€107.00");
    await pressButton("Issue invoice");

    await findHeading("INV-0001");
    await phone.expectStoredRecords("invoices", [{ grossTotal: "107.00" }]);
  },
);

testScreen("InvoiceOrder", "cannot issue an unshipped order", async (phone) => {
  await openInvoicing(phone);
  const { id: orderId } = await phone.roastery.addConfirmedOrder();
  await phone.openScreen({ orderId });
  await expectText("SO-1001 has not shipped yet");
  expect(await findButton("Issue invoice")).toBeDisabled();
});

testScreen(
  "InvoiceOrder",
  "queues nothing without a connection",
  async (phone) => {
    const order = await (await openInvoicing(phone)).addShippedOrder();
    await phone.openScreen({ orderId: order.id });
    await phone.setOnline(false);
    await pressButton("Issue invoice");
    // One is the notice above the preview, and one the refusal.
    await waitFor(() =>
      expect(screen.getAllByText(/needs a connection/)).toHaveLength(2),
    );

    await phone.setOnline(true);
    await expectNoText(/^Offline/);

    expect(phone.roastery.records.list("invoices")).toEqual([]);
  },
);

testScreen(
  "InvoiceRun",
  "leaves out a running month and what is unticked",
  async (phone) => {
    const roastery = await openInvoicing(phone);
    const orders = [];
    for (const fields of [
      { name: "Deli" },
      { name: "Bakery" },
      { name: "Hotel", billingCycle: "month" },
    ]) {
      const { id: customerId } = await roastery.addCustomer(fields);
      orders.push(await roastery.addShippedOrder({ customerId }));
    }
    await phone.openScreen();
    // On a month's last day the hotel is ticked.
    if (screen.queryByRole("checkbox", { name: /Hotel/, checked: true })) {
      await pressCheckbox(/Hotel/);
    }
    await pressCheckbox(/Bakery/);
    await pressButton("Issue 1 invoice");

    await phone.expectStoredRecords("invoices", [
      { customerId: orders[0].customerId },
    ]);
  },
);

testScreen(
  "Invoices",
  "lets an admin confirm the numbers after a restore",
  async (phone) => {
    const { id, records } = await openInvoicing(phone);
    const restoredAt = `${OLD_DATE}T09:00:00.000Z`;
    records.put("numberings", {
      ...INITIAL_NUMBERING,
      id,
      restoredAt,
      isLocked: true,
    });
    await phone.openScreen();
    await pressButton("Confirm the next numbers");
    await fillFields({
      "Next invoice number": "INV-0042",
      "Next credit note number": "CN-0003",
    });
    await pressButton("Save numbers");

    await expectNoText(/restored from a backup/);
    await phone.expectStoredRecord("numberings", id, {
      isLocked: false,
      invoices: { next: 42 },
    });
  },
);

testScreen(
  "Invoices",
  "mails the invoices that have not been sent",
  async (phone) => {
    const roastery = await openInvoicing(phone);
    const { id: customerId } = await roastery.addCustomer({
      email: "bar@deli.test",
    });
    const { id } = await roastery.addInvoice({ customerId });
    await roastery.addInvoice();
    phone.apiMocks.mailDocument = jest.fn(async () => ({ error: null }));
    await phone.openScreen();
    await pressButton("E-mail 1 invoice");
    await pressButton("Send them");

    await expectText("1 of 1 invoice e-mailed");
    expect(phone.apiMocks.mailDocument.mock.calls).toEqual([["invoices", id]]);
  },
);

testScreen("InvoiceList", "filters the overdue invoices", async (phone) => {
  const roastery = await openInvoicing(phone);
  await roastery.addInvoice({ date: OLD_DATE });
  await roastery.addInvoice();
  await phone.openScreen();
  await pressRadio(/^Overdue/);

  await expectText("INV-0001");
  await expectNoText("INV-0002");
});

testScreen(
  "InvoiceDetail",
  "takes cash without a connection",
  async (phone) => {
    const { id } = await openInvoice(phone);
    await phone.setOnline(false);
    await pressButton("Record payment");
    await fillField("Amount", "40");
    await pressRadio("Cash");
    await pressButton("Save payment");
    await expectText("€60.00");

    await phone.setOnline(true);

    await phone.expectStoredRecord("invoices", id, { balance: "60.00" });
  },
);

testScreen("InvoiceDetail", "reverses a wrong payment", async (phone) => {
  const invoice = await (await openInvoicing(phone)).addInvoice();
  await phone.roastery.runCommand(payInvoice, {
    invoiceId: invoice.id,
    amount: "40",
  });
  await phone.openScreen({ invoiceId: invoice.id });
  await pressButton(/^Payment/);
  await pressButton("Void it");

  await phone.expectStoredRecord("invoices", invoice.id, { balance: "100.00" });
});

testScreen(
  "InvoiceDetail",
  "shows a failed mail, and offers to send it again",
  async (phone) => {
    const invoice = await (await openInvoicing(phone)).addInvoice();
    const mail = {
      to: "bar@deli.test",
      at: invoice.issuedAt,
      error: "The mail server refused it",
    };
    phone.roastery.records.put("invoices", { ...invoice, mail });
    await phone.openScreen({ invoiceId: invoice.id });

    await expectText(/bar@deli.test was not sent/);
    expect(await findButton("Send again")).toBeVisible();
  },
);

testScreen("CreditNoteEditor", "credits part of a line", async (phone) => {
  await openInvoice(phone);
  await fillField(/^Guji/, "1");
  await pressButton("Issue credit note");

  await findHeading("CN-0001");
  await phone.expectStoredRecords("creditNotes", [
    { grossTotal: "50.00", returnsToShelf: false },
  ]);
});

testScreen(
  "CreditNoteEditor",
  "refuses more than was invoiced",
  async (phone) => {
    await openInvoice(phone);
    await fillField(/^Guji/, "3");
    await pressButton("Issue credit note");

    await expectText("Enter a whole number up to 2");
  },
);

testScreen(
  "CreditNoteDetail",
  "leads to a corrected invoice",
  async (phone) => {
    const roastery = await openInvoicing(phone);
    const { id } = await roastery.addCreditNote(await roastery.addInvoice(), {
      billsAgain: true,
    });
    await phone.openScreen({ creditNoteId: id });
    await pressButton("Invoice again");
    await pressButton("Issue invoice");

    expect(await findHeading("INV-0002")).toBeVisible();
  },
);

testScreen(
  "CustomerAccount",
  "takes one payment for the ticked invoices",
  async (phone) => {
    const roastery = await openInvoicing(phone);
    const { customerId } = await roastery.addInvoice();
    await roastery.addInvoice({ customerId });
    await roastery.addInvoice({ customerId });
    await phone.openScreen({ customerId });
    await pressButton("Record payment");
    await pressCheckbox(/INV-0001/);
    await pressButton("Save payment");

    await phone.expectStoredRecords("invoices", [
      { balance: "100.00" },
      { balance: "0.00" },
      { balance: "0.00" },
    ]);
  },
);

testScreen("OrderEditor", "shows what the customer owes", async (phone) => {
  const roastery = await openInvoicing(phone);
  const { customerId } = await roastery.addInvoice({ date: OLD_DATE });
  await roastery.addInvoice({ customerId });
  await phone.openScreen({ customerId });

  await expectText("Owes €200.00 · €100.00 overdue");
});

testScreen(
  "AccountingExport",
  "exports with the package's own tax names",
  async (phone) => {
    const { id } = await (await openInvoicing(phone)).addInvoice();
    const files = [{ invoiceIds: [id] }];
    phone.apiMocks.fetchAccountingPlan = async () => ({
      files,
      exportedCount: 0,
      taxLabels: ["7%"],
      exports: [],
    });
    phone.apiMocks.fetchAccountingFile = async () => ({
      name: "xero.csv",
      bytes: new ArrayBuffer(1),
    });
    await phone.openScreen();
    await fillField("7%, as Xero names it", "Reduced rate");
    await pressButton("Make 1 file");

    await phone.expectStoredRecords("accountingExports", [
      { invoiceIds: [id], taxNames: [{ label: "7%", name: "Reduced rate" }] },
    ]);
  },
);

testScreen("InvoiceRun", "has no button without orders", async (phone) => {
  await openInvoicing(phone);
  await phone.openScreen();
  await findHeading("Nothing to invoice");
  expect(queryButton(/^Issue/)).toBeNull();
});

testScreen(
  "InvoiceRun",
  "leads to the roastery's missing tax number",
  async (phone) => {
    const roastery = await openInvoicing(phone);
    await roastery.runCommand(updateRoastery, {
      id: roastery.id,
      billing: { taxId: null },
    });
    await roastery.addShippedOrder({ lines: [{ taxRatePct: "7" }] });
    await phone.openScreen();
    await pressButton("Invoice settings");
    expect(await findHeading("On your invoices")).toBeVisible();
  },
);

testScreen(
  "InvoiceRun",
  "says what it issued if a teammate was first with one",
  async (phone) => {
    const roastery = await openInvoicing(phone);
    const { id } = await roastery.addShippedOrder();
    await roastery.addShippedOrder();
    const api = phone.backend.createApi({
      tokens: phone.backend.createTokens(roastery.admin),
    });
    phone.apiMocks.sendChanges = async (...parameters) => {
      await roastery.runCommand(issueInvoice, { orderIds: [id] });
      return api.sendChanges(...parameters);
    };
    await phone.openScreen();
    await pressButton("Issue 2 invoices");
    await expectText(/^1 of 2 done/);
  },
);

testScreen(
  "CreditNoteEditor",
  "stops once after a teammate's credit note",
  async (phone) => {
    const roastery = await openInvoicing(phone);
    const invoice = await roastery.addInvoice({ lines: [{ qty: 5 }] });
    await phone.openScreen({ invoiceId: invoice.id });
    await fillField(/^Guji/, "1");
    const lines = [{ lineId: invoice.lines[0].id, qty: 1 }];
    await act(() => roastery.addCreditNote(invoice, { lines }));
    await pressButton("Issue credit note");
    await expectText(/^A teammate credited this invoice/);
    await pressButton("Issue credit note");
    expect(await findHeading("CN-0002")).toBeVisible();
  },
);
