import { text } from "node:stream/consumers";
import {
  getButton,
  getRow,
  getSheet,
  getVisibleText,
  openFromMore,
  pressButton,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";
import { chooseFile } from "./support/importActions.js";

const HEADER = "Partie,Origin,Arrived,Qty (kg),Left (kg),Cost";

const chooseOption = (page, question, name) =>
  page
    .getByRole("radiogroup", { name: question })
    .getByRole("radio", { name })
    .click();

test("a stock list is explained once, imported twice, undone and exported", async ({
  openDevice,
}) => {
  const page = await openDevice();
  await openFromMore(page, "Back office");
  await pressButton(page, "Import");
  await pressButton(page, "Green lots");
  await chooseFile(
    page,
    `${HEADER}\nPER-05,Peru,13/11/2025,300,180,"2,940.00"`,
  );

  await getRow(page, "Partie").click();
  await getRow(getSheet(page), "Code").click();
  await chooseOption(page, "Stock", "Left (kg)");
  await chooseOption(page, "price of", "The whole lot");
  // A question that an answer raises comes last.
  await expect(page.getByRole("radiogroup").last()).toHaveAccessibleName(
    /Weight bought/,
  );
  await chooseOption(page, "Weight bought", "Qty (kg)");
  await expect(
    getVisibleText(page, /180.kg at €9.80 per.kg, worth €1,764/),
  ).toBeVisible();
  await pressButton(page, "Import 1 lot");
  await pressButton(page, "Done");

  await chooseFile(
    page,
    `${HEADER}\nKEN-07,Kenya,14/11/2025,60,30,600`,
    "Import more green lots",
  );
  await pressButton(page, "Import 1 lot");
  await pressButton(page, "Undo this import");
  await getButton(getSheet(page), "Undo import").click();

  await pressButton(page, "Export");
  const download = page.waitForEvent("download");
  await pressButton(page, "Export green lots");
  const csv = await text(await (await download).createReadStream());
  expect(csv.match(/^[A-Z]+-\d+/gm)).toEqual(["PER-05"]);
});
