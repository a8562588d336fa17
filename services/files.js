import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const getSavedFilesDirectory = () => new Directory(Paths.cache, "saved-files");

// The file stays in the cache: Android reads it after the print or share call returns.
function writeCachedFile({ name, bytes }) {
  const file = new File(getSavedFilesDirectory(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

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
  async saveFile(file) {
    const { name, mimeType } = file;
    await shareAsync(writeCachedFile(file), { mimeType, dialogTitle: name });
  },

  /** Opens the print dialog for a PDF. Resolves to false if iOS reports a cancel. */
  async printFile(file) {
    try {
      await printAsync({ uri: writeCachedFile(file) });
      return true;
    } catch (error) {
      if (error.code === "ERR_PRINT_INCOMPLETE") return false;
      throw error;
    }
  },

  deleteSavedFiles() {
    const directory = getSavedFilesDirectory();
    if (directory.exists) directory.delete();
  },
};
