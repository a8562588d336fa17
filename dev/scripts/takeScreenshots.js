import { writeFile } from "node:fs/promises";
import path from "node:path";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { chromium } from "@playwright/test";
import { exportWebBuild } from "../../scripts/exportWebBuild.js";
import { PROJECT_DIRECTORY } from "../../scripts/runExpo.js";
import { runProgram } from "../../server/runProgram.js";
import {
  getRow,
  openFromMore,
  openTab,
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
const ANIMATION_DELAY_MS = 500;

/** Each step leads from the previous screen to the next one in the picture. */
const NAVIGATION_STEPS = [
  waitUntilLive,
  (page) => getRow(page, "Confirmed").first().click(),
  async (page) => {
    await pressButton(page, "Back");
    await openFromMore(page, "Roast day");
  },
  async (page) => {
    await page.goto("/");
    await openTab(page, "Inventory");
    await page.getByRole("searchbox").fill("ETH");
    await getRow(page, "ETH-0142").click();
  },
];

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
    const images = [];
    for (const navigate of NAVIGATION_STEPS) {
      await navigate(page);
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      images.push(await loadImage(await page.screenshot()));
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
