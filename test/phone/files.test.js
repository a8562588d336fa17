import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { files } from "../../services/files.js";

jest.mock("expo-document-picker");
jest.mock("expo-sharing");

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
  const cachedCopy = new File(Paths.cache, "copy");
  cachedCopy.write(Uint8Array.of(7, 8, 9));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "lots.csv", uri: cachedCopy.uri }],
  });
  const file = await files.pickFile(["text/csv"]);
  expect(file).toMatchObject({ name: "lots.csv", size: 3 });
  expect([...new Uint8Array(await file.readBytes())]).toEqual([7, 8, 9]);
});

test("a cancelled picker resolves to null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile(["text/csv"])).toBeNull();
});
