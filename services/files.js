import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const getSavedFilesDirectory = () => new Directory(Paths.cache, "saved-files");

export const files = {
  /** Resolves to `{name, size, readBytes()}`, or null if the user cancels. */
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    if (!assets) return null;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    // The picker made this copy, and nothing else would delete it.
    const readBytes = () => file.arrayBuffer().finally(() => file.delete());
    return { name, size: file.size, readBytes };
  },

  /** Opens the share sheet. `bytes` is an ArrayBuffer. */
  async saveFile({ name, mimeType, bytes }) {
    // The file stays in the cache: Android's receiver reads it after this returns.
    const file = new File(getSavedFilesDirectory(), name);
    file.create({ overwrite: true, intermediates: true });
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  deleteSavedFiles() {
    const directory = getSavedFilesDirectory();
    if (directory.exists) directory.delete();
  },
};
