import { act, screen } from "@testing-library/react-native";
import {
  createForeignResponseError,
  translateAxiosError,
} from "../../../api/ApiError.js";
import {
  expectText,
  findButton,
  findHeading,
  fireAndSettle,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

// Each report has one row, which is also its totals and its only chart bucket.
const ROWS_BY_REPORT = {
  "sales-by-customer": {
    customerName: "Harbour Deli",
    orderCount: 2,
    total: "50.00",
    averageTotal: "25.00",
  },
  "margin-by-customer": {
    type: "sales",
    customerName: "Harbour Deli",
    sales: "575.00",
    cost: "200.10",
    margin: "282.90",
    marginPct: "58.6",
    uncostedSales: "92.00",
    salesBeforePackaging: "0.00",
    untracedKg: "4.000",
    uncostedKg: "0.000",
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
    costPerKg: "7.50",
    closingValue: "375.00",
    unvaluedLotCount: 0,
  },
};

async function fetchReport(name, period) {
  const row = ROWS_BY_REPORT[name];
  return {
    rows: [row],
    totals: row,
    series: [{ ...period, ...row }],
    missingCosts: [],
  };
}

for (const [section, rowTitle, expectedText] of [
  ["Sales", "Harbour Deli", /€50\.00/],
  ["Margin", "Harbour Deli", /58\.6%\smargin.*4\skg untraced/],
  ["Roasting", "Guji Natural", /15%\sloss/],
  [
    "Green stock",
    "ETH-0142",
    /€375\.00.*Opening60\skg.*Roasted−10\skg.*Closing50\skg/,
  ],
]) {
  testScreen("Reports", `shows the rows of ${section}`, async (phone) => {
    phone.apiMocks.fetchReport = fetchReport;
    await phone.openScreen();
    await pressRadio(section);
    expect(await findButton(rowTitle)).toHaveTextContent(expectedText);
  });
}

/** Resolves to the mock that answers the report's requests. */
async function openReports(phone, params, implementation = fetchReport) {
  phone.apiMocks.fetchReport = jest.fn(implementation);
  await phone.openScreen(params);
  return phone.apiMocks.fetchReport;
}

testScreen(
  "Reports",
  "takes its section and period from a link",
  async (phone) => {
    const period = { from: "2026-03-01", to: "2026-03-31" };
    const fetchMock = await openReports(phone, { section: "stock", ...period });
    await findButton(/March 2026/);
    expect(fetchMock).toHaveBeenLastCalledWith("green-stock", period);
  },
);

/** `fetchReport` with `changes` to its row and totals, and with `fields`. */
const createChangedReport = (changes, fields) => async (name, period) => {
  const report = await fetchReport(name, period);
  const row = { ...report.totals, ...changes };
  return { ...report, rows: [row], totals: row, ...fields };
};

testScreen(
  "Reports",
  "says that a margin is before packaging",
  async (phone) => {
    const report = createChangedReport({ salesBeforePackaging: "46.00" });
    await openReports(phone, { section: "margin" }, report);
    await expectText(/Margin before packaging/);
    expect(await findButton("Harbour Deli")).toHaveTextContent(
      /packaging of €46\.00 of sales/,
    );
  },
);

testScreen("Reports", "charts a negative margin as a loss", async (phone) => {
  const series = [
    { from: "2026-03-01", to: "2026-03-01", margin: "0.00" },
    { from: "2026-03-02", to: "2026-03-02", margin: "-90.00" },
  ];
  const report = createChangedReport({}, { series });
  await openReports(phone, { section: "margin" }, report);
  await expectText(/^Lowest: -€90\.00/);
});

testScreen("Reports", "shows the surplus that a count found", async (phone) => {
  const report = createChangedReport({ type: "shelfCounts", kg: "-2.100" });
  await openReports(phone, { section: "margin" }, report);
  await expectText(/2\.1\skg more than the books had/);
});

testScreen("Reports", "says that the file has more rows", async (phone) => {
  await openReports(phone, {}, createChangedReport({}, { hasMoreRows: true }));
  await expectText(/The download has them all/);
});

testScreen("Reports", "opens the lot of a row", async (phone) => {
  const { id: lotId, code } = await phone.roastery.addLot({ code: "ETH-0142" });
  await openReports(phone, { section: "stock" }, async (name, period) => {
    const report = await fetchReport(name, period);
    return { ...report, rows: [{ ...report.rows[0], lotId }] };
  });
  await pressButton(code);
  expect(await findHeading(code)).toBeVisible();
});

testScreen(
  "Reports",
  "loads again after a teammate's change",
  async (phone) => {
    const fetchMock = await openReports(
      phone,
      { section: "roasting" },
      async () => ({
        rows: [],
        totals: {},
        series: [],
      }),
    );
    await expectText("No roasts in this period");
    fetchMock.mockImplementation(fetchReport);
    await act(() => phone.roastery.addLot());
    expect(await findButton("Guji Natural")).toBeVisible();
  },
);

testScreen(
  "Reports",
  "refuses a period that ends before it starts",
  async (phone) => {
    await openReports(phone, { from: "2026-03-10", to: "2026-03-20" });
    await pressButton(/Choose dates/);
    await fireAndSettle(screen.getByLabelText("Last day"), "change", {
      nativeEvent: { timestamp: new Date(2026, 2, 1).getTime() },
    });
    await pressButton("Show report");
    await expectText("Last day cannot be before the first day");
  },
);

testScreen("Reports", "loads once the connection returns", async (phone) => {
  const fetchMock = await openReports(phone);
  await phone.setOnline(false);
  fetchMock.mockRejectedValueOnce(translateAxiosError({}));
  await pressRadio("Green stock");
  await expectText("This needs a connection");
  await phone.setOnline(true);
  expect(await findButton("ETH-0142")).toBeVisible();
});

testScreen(
  "Reports",
  "blames the server for a proxy's error",
  async (phone) => {
    await openReports(phone, {}, () =>
      Promise.reject(createForeignResponseError(502)),
    );
    await expectText(/server is not answering/);
  },
);
