import { writeFile } from "node:fs/promises";
import path from "node:path";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { chromium } from "@playwright/test";
import { exportWebBuild } from "../../scripts/exportWebBuild.js";
import { PROJECT_DIRECTORY } from "../../scripts/runExpo.js";
import { runProgram } from "../../server/runProgram.js";
import {
  getRow,
  getVisibleText,
  pressButton,
  signIn,
  waitUntilLive,
} from "../../test/browser/support/actions.js";
import { getLaunchOptions } from "../../test/support/chromium.js";
import { startTestServer } from "../../test/support/testServer.js";
import { DEMO_TEAM } from "../demo/people.js";
import { seedDemo } from "../demo/seedDemo.js";

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, "docs/screenshots.png");
const VIEWPORT = { width: 390, height: 800 };
const SCALE = 1.5;
const GAP = 20;
const CORNER_RADIUS = 28;
const ANIMATION_DELAY_MS = 1500;

/** Each screen under More, and the text that shows it has loaded. */
const MORE_SCREENS = [
  ["Roast day", "Not planned yet"],
  ["The van", "Directions"],
  ["Invoices", "Open invoices"],
  ["Green buying", "Open contracts"],
];

async function captureScreen(page, loadedText) {
  await getVisibleText(page, loadedText).first().waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  return loadImage(await page.screenshot());
}

async function captureScreens(server) {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: VIEWPORT,
      deviceScaleFactor: SCALE,
      locale: "en-GB",
    });
    await page.goto("/");
    await signIn(page, server.inbox, DEMO_TEAM[0].email);
    await waitUntilLive(page);
    const images = [await captureScreen(page, "Needs a")];
    await pressButton(page, "More");
    for (const [title, loadedText] of MORE_SCREENS) {
      await getRow(page, title).click();
      images.push(await captureScreen(page, loadedText));
      await pressButton(page, "Back");
    }
    return images;
  } finally {
    await browser.close();
  }
}

function joinImages(images) {
  const { width, height } = VIEWPORT;
  const canvas = createCanvas(
    (images.length * (width + GAP) - GAP) * SCALE,
    height * SCALE,
  );
  const context = canvas.getContext("2d");
  context.scale(SCALE, SCALE);
  for (const image of images) {
    context.save();
    context.beginPath();
    context.roundRect(0, 0, width, height, CORNER_RADIUS);
    context.clip();
    context.drawImage(image, 0, 0, width, height);
    context.restore();
    context.translate(width + GAP, 0);
  }
  return canvas.encode("png");
}

await runProgram(async () => {
  await exportWebBuild("web");
  const server = await startTestServer();
  try {
    await seedDemo(server.database);
    await writeFile(
      OUTPUT_PATH,
      await joinImages(await captureScreens(server)),
    );
  } finally {
    await server.close();
  }
});
