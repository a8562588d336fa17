import { waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** A mock of an api call that downloads the file `name`. */
export const mockDownload = (name, mimeType = "text/csv") =>
  jest.fn(async () => ({ name, mimeType, bytes: new ArrayBuffer(4) }));

export const expectSharedFile = (name) =>
  waitFor(() => expect(shareAsync.mock.lastCall[0]).toContain(name));

export const expectPrintedFile = (name) =>
  waitFor(() => expect(printAsync.mock.lastCall[0].uri).toContain(name));

/** Makes the next document picker return `bytes` under the file name `name`. */
export function mockPickedFile(name, bytes) {
  const cachedCopy = new File(Paths.cache, "copy");
  cachedCopy.write(bytes);
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, uri: cachedCopy.uri }],
  });
}
