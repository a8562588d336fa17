import { translateAxiosError } from "../../../api/ApiError.js";
import { findHeading, pressButton, pressRadio } from "../support/actions.js";
import {
  expectPrintedFile,
  expectSharedFile,
  mockDownload,
  mockPickedFile,
} from "../support/files.js";
import { testScreen } from "../support/screenTests.js";

const QUESTION = {
  id: "customerId:Dock",
  group: "customerId",
  message: "Customer “Dock” is not among your customers.",
  options: [{ value: "create", label: "Add it as a new customer" }],
};

/** The server's report, which is complete once QUESTION is answered. */
function buildReport(kind, bytes, { answers, isDryRun }) {
  const answer = answers[QUESTION.id];
  const report = {
    questions: [{ ...QUESTION, answer }],
    fields: [{ field: "customerId", label: "Customer" }],
    columns: [{ header: "Client", samples: ["Dock"], field: "customerId" }],
  };
  if (!answer) return { ...report, status: "incomplete" };
  return {
    ...report,
    status: isDryRun ? "ready" : "imported",
    notices: [],
    counts: { added: 1, changed: 0, unchanged: 0, skipped: 0, refused: 0 },
    rows: { added: [{ rowNumber: 2, title: "2041", detail: "" }] },
  };
}

async function chooseOrdersFile(phone) {
  phone.apiMocks.fetchImports = async () => ({ imports: [] });
  phone.apiMocks.fetchImportProgress = async () => ({
    stage: "reading",
    fraction: 0.5,
  });
  await phone.openScreen();
  await pressButton(/^Orders/);
  await pressButton("Choose file");
}

testScreen(
  "Import",
  "uploads the picked file with the answers",
  async (phone) => {
    const bytes = Uint8Array.of(78, 0, 255);
    mockPickedFile("orders.csv", bytes);
    phone.apiMocks.importFile = jest.fn(async (...request) =>
      buildReport(...request),
    );
    await chooseOrdersFile(phone);
    await pressRadio("Add it as a new customer");
    await pressButton("Import 1 order");
    await findHeading("Orders imported");
    const [kind, uploadedBytes] = phone.apiMocks.importFile.mock.lastCall;
    expect([kind, new Uint8Array(uploadedBytes)]).toEqual(["orders", bytes]);
  },
);

testScreen("Import", "shares a template", async (phone) => {
  phone.apiMocks.fetchImports = async () => ({ imports: [] });
  phone.apiMocks.fetchImportTemplate = mockDownload("lots-template.csv");
  await phone.openScreen();
  await pressButton("Green lots");
  await pressButton("Get the template");
  await expectSharedFile("lots-template.csv");
});

testScreen(
  "Import",
  "checks the file again after a failed request",
  async (phone) => {
    mockPickedFile("orders.csv", Uint8Array.of(78));
    phone.apiMocks.importFile = jest
      .fn(async (...request) => buildReport(...request))
      .mockRejectedValueOnce(translateAxiosError({}));
    await chooseOrdersFile(phone);
    await pressButton("Try again");
    await findHeading("Columns");
  },
);

testScreen("Export", "shares a CSV file of a period", async (phone) => {
  phone.apiMocks.fetchExport = mockDownload("lots.csv");
  await phone.openScreen();
  await pressRadio("A period");
  await pressButton("Export green lots");
  await expectSharedFile("lots.csv");
  expect(phone.apiMocks.fetchExport).toHaveBeenCalledWith("lots", {
    from: expect.stringMatching(/-01$/),
    to: expect.any(String),
  });
});

testScreen("RoastDay", "prints the packing slips", async (phone) => {
  const order = await phone.roastery.addConfirmedOrder();
  const fetchPackingSlips = mockDownload("slips.pdf", "application/pdf");
  phone.apiMocks.fetchPackingSlips = fetchPackingSlips;
  await phone.openScreen();
  await pressRadio("Pack");
  await pressButton("Print 1 slip");
  await expectPrintedFile("slips.pdf");
  expect(fetchPackingSlips).toHaveBeenCalledWith([order.id]);
});
