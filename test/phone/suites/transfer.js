import { findHeading, pressButton, pressRadio } from "../support/actions.js";
import {
  expectSharedFile,
  mockDownload,
  mockPickedFile,
} from "../support/files.js";
import { testScreen } from "../support/screenTests.js";

const IMPORT_REPORT = {
  questions: [],
  fields: [{ field: "name", label: "Name", isRequired: true }],
  columns: [{ header: "Name", sample: "Dock Café", field: "name" }],
  missingFields: [],
  notices: [],
  counts: { added: 1, changed: 0, unchanged: 0, refused: 0 },
  rows: { added: [{ rowNumber: 2, title: "Dock Café", detail: "" }] },
};

testScreen(
  "Import",
  "uploads the picked file after a preview",
  async (phone) => {
    const bytes = Uint8Array.of(78, 0, 255);
    mockPickedFile("customers.csv", bytes);
    phone.apiMocks.importFile = jest
      .fn()
      .mockResolvedValueOnce({ ...IMPORT_REPORT, status: "ready" })
      .mockResolvedValueOnce({ ...IMPORT_REPORT, status: "imported" });
    phone.apiMocks.fetchImportProgress = async () => ({
      stage: "reading",
      fraction: 0.5,
    });
    await phone.openScreen();
    await pressButton("Customers");
    await pressButton("Choose file");
    await pressButton("Import 1 customer");
    await findHeading("Customers imported");
    const [kind, uploadedBytes] = phone.apiMocks.importFile.mock.lastCall;
    expect(kind).toBe("customers");
    expect(new Uint8Array(uploadedBytes)).toEqual(bytes);
  },
);

testScreen("Export", "shares a CSV file", async (phone) => {
  phone.apiMocks.fetchExport = mockDownload("lots.csv");
  await phone.openScreen();
  await pressButton("Export green lots");
  await expectSharedFile("lots.csv");
  expect(phone.apiMocks.fetchExport).toHaveBeenCalledWith("lots");
});

testScreen("RoastDay", "shares the packing slips", async (phone) => {
  const order = await phone.roastery.addConfirmedOrder();
  const fetchPackingSlips = mockDownload("slips.pdf", "application/pdf");
  phone.apiMocks.fetchPackingSlips = fetchPackingSlips;
  await phone.openScreen();
  await pressRadio("Pack");
  await pressButton("Print 1 slip");
  await expectSharedFile("slips.pdf");
  expect(fetchPackingSlips).toHaveBeenCalledWith([order.id]);
});
