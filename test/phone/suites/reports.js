import { findButton, pressRadio } from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

// Each report has one row, which is also its totals and its only chart bucket.
const ROWS_BY_REPORT = {
  "sales-by-customer": {
    customerName: "Harbour Deli",
    orderCount: 2,
    total: "50.00",
    averageTotal: "25.00",
  },
  roasting: {
    productName: "Guji Natural",
    batchCount: 1,
    greenKg: "10.000",
    roastedKg: "8.500",
    lossPct: "15.0",
  },
  "green-stock": {
    code: "ETH-0142",
    origin: "Ethiopia",
    openingKg: "60.000",
    receivedKg: "0.000",
    roastedKg: "-10.000",
    otherKg: "0.000",
    closingKg: "50.000",
    costPerKg: null,
    closingValue: null,
    unvaluedLotCount: 1,
  },
};

async function fetchReport(name, period) {
  const row = ROWS_BY_REPORT[name];
  return { rows: [row], totals: row, series: [{ ...period, ...row }] };
}

for (const [section, rowTitle, expectedText] of [
  ["Sales", "Harbour Deli", /€50\.00/],
  ["Roasting", "Guji Natural", /15%\sloss/],
  ["Stock", "ETH-0142", /50\skg/],
]) {
  testScreen("Reports", `shows the rows of ${section}`, async (phone) => {
    phone.apiMocks.fetchReport = fetchReport;
    await phone.openScreen();
    await pressRadio(section);
    expect(await findButton(rowTitle)).toHaveTextContent(expectedText);
  });
}
