import { mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import bwipjs from "bwip-js";

// The size that a browser delivers to expo-camera, which requests none.
const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const NEUTRAL_CHROMA = 128;

/** Options for `openDevice`. */
export const CAMERA_ALLOWED = { permissions: ["camera"] };
export const CAMERA_DENIED = { permissions: [] };

/** Resolves to a PNG. `symbology` is "qrcode", "code128", "ean13" or "upca". */
export function renderBarcode(symbology, text) {
  return bwipjs.toBuffer({ bcid: symbology, text, scale: 3, padding: 12 });
}

async function drawFrame(imageBytes) {
  const context = createCanvas(FRAME_WIDTH, FRAME_HEIGHT).getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  if (imageBytes) {
    const image = await loadImage(imageBytes);
    const scale = Math.min(
      1,
      FRAME_WIDTH / image.width,
      FRAME_HEIGHT / image.height,
    );
    context.translate(FRAME_WIDTH / 2, FRAME_HEIGHT / 2);
    context.scale(scale, scale);
    context.drawImage(
      image,
      -Math.round(image.width / 2),
      -Math.round(image.height / 2),
    );
  }
  return context.getImageData(0, 0, FRAME_WIDTH, FRAME_HEIGHT).data;
}

/** Writes a one-frame greyscale Y4M video. Without `imageBytes` it is blank. */
async function writeCameraVideo(videoPath, imageBytes) {
  const rgba = await drawFrame(imageBytes);
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT).map(
    (_, index) =>
      0.299 * rgba[4 * index] +
      0.587 * rgba[4 * index + 1] +
      0.114 * rgba[4 * index + 2],
  );
  const chroma = Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA);
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  // The rename keeps a running camera from reading a partial file.
  await writeFile(`${videoPath}.next`, [header, luma, chroma]);
  await rename(`${videoPath}.next`, videoPath);
}

export const getCameraArguments = (videoPath) => [
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-video-capture=${videoPath}`,
];

export const cameraFixtures = {
  cameraVideoPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright parses this pattern.
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), "drumside-camera-"));
      const videoPath = path.join(directory, "camera.y4m");
      await writeCameraVideo(videoPath);
      await provide(videoPath);
      await rm(directory, { recursive: true });
    },
    { scope: "worker" },
  ],

  /**
   * `showToCamera(imageBytes)`. Chromium opens the video when the camera starts,
   * so call it before the scanner opens.
   */
  async showToCamera({ cameraVideoPath }, provide) {
    await provide((imageBytes) =>
      writeCameraVideo(cameraVideoPath, imageBytes),
    );
    await writeCameraVideo(cameraVideoPath);
  },
};
