import { screen, waitFor } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { translateAxiosError } from "../../../api/ApiError.js";
import {
  expectNoText,
  expectText,
  fillField,
  findButton,
  pressButton,
  pressCheckbox,
} from "../support/actions.js";
import {
  expectPrintedFile,
  expectSharedFile,
  mockDownload,
} from "../support/files.js";
import { testScreen } from "../support/screenTests.js";

/** Resolves to the only lot, with the print sheet open on its label. */
async function openPrintSheet(phone) {
  const lot = await phone.roastery.addLot();
  phone.apiMocks.fetchLabels = mockDownload("labels.pdf", "application/pdf");
  await phone.openScreen();
  await pressButton("Select all");
  await pressButton("Print 1 label");
  return lot;
}

testScreen("Labels", "prints the selected lots", async (phone) => {
  const lot = await openPrintSheet(phone);
  await pressButton("Print");
  await expectPrintedFile("labels.pdf");
  expect(phone.apiMocks.fetchLabels.mock.lastCall).toMatchObject([
    { kind: "lots", ids: [lot.id] },
  ]);
  expect(await screen.findByText("0 selected")).toBeVisible();
});

testScreen("Labels", "shares the PDF", async (phone) => {
  await openPrintSheet(phone);
  await pressButton("Share");
  await expectSharedFile("labels.pdf");
});

testScreen("Labels", "keeps the selection after a cancel", async (phone) => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await openPrintSheet(phone);
  await pressButton("Print");
  await expectPrintedFile("labels.pdf");
  await waitFor(async () => expect(await findButton("Print")).not.toBeBusy());
  await pressButton("Close");
  expect(await screen.findByText("1 selected")).toBeVisible();
});

testScreen("Labels", "keeps the selection across searches", async (phone) => {
  const ids = [];
  for (const code of ["BRA-1", "KEN-1", "KEN-2"]) {
    ids.push((await phone.roastery.addLot({ code })).id);
  }
  await phone.roastery.addLot({ code: "GUA-1" });
  phone.apiMocks.fetchLabels = mockDownload("labels.pdf", "application/pdf");
  await phone.openScreen();
  await pressCheckbox(/BRA-1/);
  await fillField(/^Search: Code/, "ken");
  await expectNoText("GUA-1");
  await pressButton("Select all");
  await pressButton("Print 3 labels");
  await pressButton("Print");
  await expectPrintedFile("labels.pdf");
  expect(phone.apiMocks.fetchLabels.mock.lastCall).toMatchObject([{ ids }]);
});

testScreen("Labels", "keeps the selection after a relaunch", async (phone) => {
  await phone.roastery.addLot();
  await phone.openScreen();
  await pressButton("Select all");
  phone.relaunchApp();
  await findButton("Sync status: Live");
  await phone.openLink("drumside://app/labels");
  await expectText("1 selected");
});

testScreen("Labels", "refuses too many copies", async (phone) => {
  await openPrintSheet(phone);
  await fillField("Copies", "501");
  await pressButton("Print");
  await expectText("Copies must be between 1 and 500");
});

testScreen("Labels", "says that printing needs a connection", async (phone) => {
  await openPrintSheet(phone);
  phone.apiMocks.fetchLabels.mockRejectedValue(translateAxiosError({}));
  await phone.setOnline(false);
  await pressButton("Print");
  await expectText("Labels need a connection.");
});

testScreen("LotDetail", "prints the label of its QR code", async (phone) => {
  const { id } = await phone.roastery.addLot();
  phone.apiMocks.fetchLabels = mockDownload("label.pdf", "application/pdf");
  await phone.openScreen({ lotId: id });
  await pressButton("Show QR code");
  await pressButton("Print label");
  await pressButton("Print");
  await expectPrintedFile("label.pdf");
  expect(phone.apiMocks.fetchLabels.mock.lastCall).toMatchObject([
    { kind: "lots", ids: [id] },
  ]);
});
