import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { compareOldestFirst } from "@drumside/domain/invoicing/balances.js";
import { creditInvoice } from "@drumside/domain/invoicing/creditInvoice.js";
import { recordMail } from "@drumside/domain/invoicing/documentMail.js";
import { issueInvoice } from "@drumside/domain/invoicing/issueInvoice.js";
import { payInvoice } from "@drumside/domain/invoicing/payments.js";
import {
  groupReadyOrders,
  listReadyOrders,
} from "@drumside/domain/invoicing/readyOrders.js";
import { updateProduct } from "@drumside/domain/products/product.js";
import { createRecordSet } from "@drumside/domain/records/createRecordSet.js";
import { updateRoastery } from "@drumside/domain/team/roastery.js";
import {
  countDaysBetween,
  getZonedDate,
} from "@drumside/domain/values/dates.js";
import { createWriter } from "../../server/changes/createWriter.js";
import { selectRecords } from "../../server/records/selectRecords.js";
import { DemoScript } from "./DemoScript.js";

const INVOICING_DAYS = 60;
// Orders that shipped since then, but not today, are left to invoice.
const UNBILLED_DAYS = 4;
const DAYS_TO_PAY = 12;

const SETTINGS = {
  billing: {
    legalName: "Northlight Roasters GmbH",
    street: "Billhorner Deich 12",
    postcode: "20539",
    city: "Hamburg",
    countryCode: "DE",
    taxId: "DE123456789",
  },
  bankAccount: "DE89 3704 0044 0532 0130 00",
  accountCode: "4300",
};

const FOREIGN_BILLING = {
  SOREN: {
    street: "Jægergårdsgade 12",
    postcode: "8000",
    city: "Aarhus",
    countryCode: "DK",
    taxId: "DK12345674",
  },
  LODZ: {
    street: "Piotrkowska 88",
    postcode: "90-103",
    city: "Łódź",
    countryCode: "PL",
    taxId: "PL1234567883",
  },
};

function addSettings(script, { customers, products }) {
  const timing = { role: "admin", daysAgo: 0 };
  script.addStep(timing, updateRoastery, {
    id: script.roastery.id,
    ...SETTINGS,
    invoicingFrom: script.getDate(INVOICING_DAYS),
  });
  for (const { id, isCoffee } of products) {
    script.addStep(timing, updateProduct, {
      id,
      taxRatePct: isCoffee ? 7 : 19,
    });
  }
  script.addStep(timing, updateCustomer, {
    id: customers.find(({ code }) => code === "MERIDIAN").id,
    billingCycle: "month",
    paymentTermsDays: 30,
  });
  for (const [code, billing] of Object.entries(FOREIGN_BILLING)) {
    script.addStep(timing, updateCustomer, {
      id: customers.find((customer) => customer.code === code).id,
      billing,
      taxExemption: "reverseCharge",
    });
  }
}

function addIssuing(script, context, orders) {
  for (const { orders: billed, month } of groupReadyOrders(context, orders)) {
    const date = getZonedDate(billed.at(-1).shippedAt, script.roastery);
    const daysAgo = countDaysBetween(date, script.today);
    const isLeftToInvoice = daysAgo > 0 && daysAgo < UNBILLED_DAYS;
    if (isLeftToInvoice || script.today.startsWith(month)) continue;
    const orderIds = billed.map(({ id }) => id);
    script.addStep({ role: "sales", daysAgo }, issueInvoice, {
      orderIds,
      date,
    });
  }
}

/** Today's invoices are left to send. */
function addMail(script, invoices, records) {
  for (const { id, date, customerId } of invoices) {
    const daysAgo = countDaysBetween(date, script.today);
    const { email: to } = records.get("customers", customerId);
    if (daysAgo === 0 || !to) continue;
    const fields = { kind: "invoices", id, to, error: null };
    script.addStep({ role: "sales", daysAgo }, recordMail, fields);
  }
}

/** Most are paid in time. Some are paid in part, credited in part, or overdue. */
function addSettlements(script, invoices) {
  invoices.forEach(({ id: invoiceId, date, grossTotal, lines }, index) => {
    const daysAgo = countDaysBetween(date, script.today) - DAYS_TO_PAY;
    const timing = { role: "sales", daysAgo };
    if (daysAgo < 0 || index % 17 === 16) return;
    const isPartial = index % 19 === 11;
    const amount = isPartial ? "20" : grossTotal;
    script.addStep(timing, payInvoice, {
      invoiceId,
      amount,
      method: isPartial ? "cash" : "transfer",
    });
    if (!isPartial) return;
    script.addStep(timing, creditInvoice, {
      invoiceId,
      lines: [{ lineId: lines[0].id, qty: 1 }],
      note: "One bag arrived split",
    });
  });
}

/** Invoices the demo's past. Each stage reads what the one before has stored. */
export async function addInvoices(database, { roastery, usersByRole }) {
  const listRecords = (kind) =>
    selectRecords(database.db, database.tables[kind], roastery.id);

  async function runStage(addSteps) {
    const script = new DemoScript(roastery, usersByRole);
    addSteps(script);
    await script.runSteps(createWriter(database));
  }

  const customers = await listRecords("customers");
  const products = await listRecords("products");
  await runStage((script) => addSettings(script, { customers, products }));
  const [settings] = await listRecords("roasteries");
  const records = createRecordSet({
    customers: await listRecords("customers"),
  });
  const orders = listReadyOrders(await listRecords("orders"), settings);
  await runStage((script) => addIssuing(script, { records, roastery }, orders));
  const invoices = await listRecords("invoices");
  await runStage((script) => addMail(script, invoices, records));
  await runStage((script) =>
    addSettlements(script, invoices.sort(compareOldestFirst)),
  );
}
