import { getDocumentAsync } from "expo-document-picker";

export const files = {
  /** Resolves to `{name, size, readBytes()}`, or null if the user cancels. */
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      base64: false,
    });
    if (!assets) return null;
    const [{ file }] = assets;
    return {
      name: file.name,
      size: file.size,
      readBytes: () => file.arrayBuffer(),
    };
  },

  /** `bytes` is an ArrayBuffer. */
  async saveFile({ name, mimeType, bytes }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
