import { pressButton } from "./actions.js";

/** Picks a CSV file with `content` on the Import screen. */
export async function chooseFile(page, content, buttonName = "Choose file") {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  const file = {
    name: "records.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  };
  await (await chooser).setFiles(file);
}
