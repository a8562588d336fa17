import { screen, waitFor } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { findButton, pressButton } from "../support/actions.js";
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
