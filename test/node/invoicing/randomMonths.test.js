import assert from "node:assert/strict";
import { test } from "node:test";
import {
  payInvoices,
  reversePayment,
} from "@drumside/domain/invoicing/payments.js";
import { createRandom } from "../../simulation/createRandom.js";
import { setUpInvoicing } from "../../support/invoicing.js";
import { createMemoryRoastery } from "../../support/memoryRoastery.js";

// Expected amounts are BigInt cents, worked out without the product's code.

const SEED_COUNT = 12;
const INVOICE_COUNT = 8;
const ACTION_COUNT = 30;

// In thousandths of a percent.
const RATES = [0n, 5500n, 7000n, 8875n, 19_000n];

const CENTS_PER_STEP = { EUR: 1n, JPY: 100n };

const sum = (values) => values.reduce((total, value) => total + value, 0n);

const divideHalfUp = (value, divisor) =>
  (2n * value + divisor) / (2n * divisor);

const toCents = (amount) => BigInt(amount.replace(".", ""));

function formatFixed(value, decimalPlaces) {
  const digits = String(value).padStart(decimalPlaces + 1, "0");
  return `${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
}

function drawLine({ drawInteger, drawBoolean, pickItem }) {
  const qty = drawInteger(1, 9);
  const price = BigInt(drawInteger(1, 900_000));
  const cents = divideHalfUp(price * BigInt(qty), 100n);
  const discount = drawBoolean(0.4)
    ? BigInt(drawInteger(0, Number(cents)))
    : 0n;
  return { qty, price, discount, net: cents - discount, rate: pickItem(RATES) };
}

function calculateGross(lines, step) {
  const totals = RATES.map((rate) => {
    const ownLines = lines.filter((line) => line.rate === rate);
    const net = sum(ownLines.map((line) => divideHalfUp(line.net, step)));
    return net + divideHalfUp(net * rate, 100_000n);
  });
  return sum(totals) * step;
}

async function issueRandomMonth(seed) {
  const random = createRandom(seed);
  const currency = seed % 3 === 0 ? "JPY" : "EUR";
  const roastery = await setUpInvoicing(createMemoryRoastery({ currency }));
  const { id: customerId } = await roastery.addCustomer();
  const step = CENTS_PER_STEP[currency];
  const expectedTotals = [];
  const invoices = [];
  for (let index = 0; index < INVOICE_COUNT; index++) {
    const lines = Array.from({ length: random.drawInteger(1, 5) }, () =>
      drawLine(random),
    );
    expectedTotals.push(calculateGross(lines, step));
    const orderLines = lines.map(({ qty, price, discount, rate }) => ({
      qty,
      unitPrice: formatFixed(price, 4),
      discountAmount: formatFixed(discount, 2),
      taxRatePct: formatFixed(rate, 3),
    }));
    invoices.push(await roastery.addInvoice({ customerId, lines: orderLines }));
  }
  const openItems = invoices.flatMap((invoice) =>
    invoice.lines.map(({ id, qty }) => ({ invoice, lineId: id, qty })),
  );
  return {
    random,
    roastery,
    customerId,
    step,
    expectedTotals,
    invoices,
    openItems,
  };
}

/** Credits part of one line, and resolves to the cents of the credit note. */
async function creditPart({ random, roastery, openItems }) {
  const item = random.pickItem(openItems.filter(({ qty }) => qty > 0));
  if (!item) return 0n;
  const qty = random.drawInteger(1, item.qty);
  item.qty -= qty;
  const { grossTotal } = await roastery.addCreditNote(item.invoice, {
    lines: [{ lineId: item.lineId, qty }],
  });
  return toCents(grossTotal);
}

/** Resolves to the cents that stay paid. */
async function payPart({ random, roastery, customerId, step, invoices }) {
  const cents = BigInt(random.drawInteger(1, 300)) * step;
  const { id } = await roastery.saveRecord(payInvoices, {
    customerId,
    invoiceIds: random
      .shuffleItems(invoices.map((invoice) => invoice.id))
      .slice(0, 3),
    amount: formatFixed(cents, 2),
  });
  if (random.drawBoolean(0.8)) return cents;
  await roastery.runCommand(reversePayment, { id });
  return 0n;
}

const listBalances = ({ records }) =>
  records.list("invoices").map(({ balance }) => toCents(balance));

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test("invoices less credits less payments is what is owed", async () => {
  for (const seed of seeds) {
    const month = await issueRandomMonth(seed);
    let expectedCents = sum(month.expectedTotals);
    for (let index = 0; index < ACTION_COUNT; index++) {
      expectedCents -= await month.random.pickItem([creditPart, payPart])(
        month,
      );
    }

    assert.deepEqual(
      month.invoices.map(({ grossTotal }) => toCents(grossTotal)),
      month.expectedTotals,
      `seed ${seed}`,
    );
    assert.equal(
      sum(listBalances(month.roastery)),
      expectedCents,
      `seed ${seed}`,
    );
  }
});

test("crediting everything in parts leaves exactly 0", async () => {
  for (const seed of seeds) {
    const month = await issueRandomMonth(seed);
    const credits = [];
    while (month.openItems.some(({ qty }) => qty > 0)) {
      credits.push(await creditPart(month));
    }

    assert.equal(sum(credits), sum(month.expectedTotals), `seed ${seed}`);
    assert.deepEqual(
      new Set(listBalances(month.roastery)),
      new Set([0n]),
      `seed ${seed}`,
    );
  }
});
