import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const files = {
  /** Resolves to `{name, size, readBytes()}`, or null if the user cancels. */
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    if (!assets) return null;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return { name, size: file.size, readBytes: () => file.arrayBuffer() };
  },

  /** Opens the share sheet. `bytes` is an ArrayBuffer. */
  async saveFile({ name, mimeType, bytes }) {
    // The file stays in the cache: Android's receiver reads it after this returns.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
