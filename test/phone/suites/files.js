import { waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { files } from "../../../services/files.js";
import { findHeading, pressButton } from "../support/actions.js";
import { mockPickedFile } from "../support/files.js";
import { createTestPhone } from "../support/phone.js";

const saveLabels = (byteValues) =>
  files.saveFile({
    name: "labels.pdf",
    mimeType: "application/pdf",
    bytes: Uint8Array.from(byteValues).buffer,
  });

test("a saved file replaces its predecessor and reaches the share sheet", async () => {
  await saveLabels([1, 2, 3]);
  await saveLabels([0, 255]);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe("application/pdf");
  expect([...(await new File(uri).bytes())]).toEqual([0, 255]);
});

test("a picked file has its original name, its size and its bytes", async () => {
  mockPickedFile("lots.csv", Uint8Array.of(7, 8, 9));
  const file = await files.pickFile(["text/csv"]);
  expect(file).toMatchObject({ name: "lots.csv", size: 3 });
  expect([...new Uint8Array(await file.readBytes())]).toEqual([7, 8, 9]);
});

test("a cancelled picker resolves to null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile(["text/csv"])).toBeNull();
});

test("signing out deletes saved files", async () => {
  await createTestPhone().openWorkspace();
  await saveLabels([1]);
  const file = new File(shareAsync.mock.lastCall[0]);
  await pressButton("More");
  await pressButton("Sign out");
  await findHeading("Sign out?");
  await pressButton("Sign out");
  await waitFor(() => expect(file.exists).toBe(false));
});
