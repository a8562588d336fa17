import { writeFile } from "node:fs/promises";
import path from "node:path";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { BRAND_MARK_SVG } from "../theme/brandMark.js";
import { gradients } from "../theme/colors.js";
import { PROJECT_DIRECTORY } from "./runExpo.js";

// `markRatio` is the mark's share of the width. Android may crop an adaptive
// icon to its central 61%, and a browser a maskable icon to 80%.
const ICONS = [
  { file: "assets/icon.png", size: 1024, markRatio: 0.72, isOpaque: true },
  { file: "assets/adaptive-icon.png", size: 1024, markRatio: 0.5 },
  { file: "assets/splash.png", size: 512, markRatio: 1 },
  { file: "assets/favicon.png", size: 96, markRatio: 0.9, isOpaque: true },
  {
    file: "web/static/icon-192.png",
    size: 192,
    markRatio: 0.72,
    isOpaque: true,
  },
  {
    file: "web/static/icon-512.png",
    size: 512,
    markRatio: 0.72,
    isOpaque: true,
  },
];

function fillBackground(context, size) {
  const gradient = context.createLinearGradient(0, 0, size, size);
  gradients.launch.forEach((color, index, { length }) =>
    gradient.addColorStop(index / (length - 1), color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, size, size);
}

function loadMark(size) {
  const svg = BRAND_MARK_SVG.replace(
    "<svg",
    `<svg width="${size}" height="${size}"`,
  );
  return loadImage(Buffer.from(svg));
}

for (const { file, size, markRatio, isOpaque } of ICONS) {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext("2d");
  const margin = Math.round((size * (1 - markRatio)) / 2);
  if (isOpaque) fillBackground(context, size);
  context.drawImage(await loadMark(size - 2 * margin), margin, margin);
  await writeFile(
    path.join(PROJECT_DIRECTORY, file),
    await canvas.encode("png"),
  );
  console.log(`Wrote ${file}`);
}
