import { z } from "zod";
import { MAX_SIGNATURE_LENGTH } from "../limits.js";

// A signature is an SVG path of straight segments, such as "M10 20L30 25", with
// integer coordinates in a box of this size. A stroke is a list of `{x, y}`.
export const SIGNATURE_BOX = { width: 600, height: 260 };

const PATH_PATTERN = /^M\d{1,3} \d{1,3}(?:[ML]\d{1,3} \d{1,3})*$/;

function parseStrokes(path) {
  return path
    .split("M")
    .slice(1)
    .map((stroke) =>
      stroke.split("L").map((point) => {
        const [x, y] = point.split(" ").map(Number);
        return { x, y };
      }),
    );
}

const isInBox = ({ x, y }) =>
  x <= SIGNATURE_BOX.width && y <= SIGNATURE_BOX.height;

const isValidPath = (path) =>
  PATH_PATTERN.test(path) && parseStrokes(path).flat().every(isInBox);

export const signatureSchema = z
  .string("The signature could not be read")
  .max(
    MAX_SIGNATURE_LENGTH,
    "The signature is too long. Clear it and sign again",
  )
  .pipe(z.string().refine(isValidPath, "The signature could not be read"))
  .describe(
    `An SVG path of M and L commands, with integers within ${SIGNATURE_BOX.width} × ${SIGNATURE_BOX.height}`,
  );

const clampCoordinate = (value, max) =>
  Math.min(max, Math.max(0, Math.round(value)));

/** The nearest point of the box to `point`, on a pad that is `padWidth` wide. */
export function toBoxPoint(point, padWidth) {
  const scale = SIGNATURE_BOX.width / padWidth;
  return {
    x: clampCoordinate(point.x * scale, SIGNATURE_BOX.width),
    y: clampCoordinate(point.y * scale, SIGNATURE_BOX.height),
  };
}

/** A stroke of one point is a dot, which needs a segment to be drawn. */
export function formatStroke(stroke) {
  const points = stroke.length === 1 ? [stroke[0], stroke[0]] : stroke;
  return `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
}

/** Keeps the last point, and each that is `minDistance` from the previous kept one. */
function thinStroke(stroke, minDistance) {
  const points = [stroke[0]];
  for (const point of stroke.slice(1, -1)) {
    const { x, y } = points.at(-1);
    if (Math.hypot(point.x - x, point.y - y) >= minDistance) points.push(point);
  }
  return [...points, stroke.at(-1)];
}

const MIN_DISTANCES = [4, 6, 9, 13, 20, 30, 45];

/** `path` with `stroke`, in less detail if that is needed to fit. If it cannot fit, `path`. */
export function addStroke(path, stroke) {
  const strokes = [...parseStrokes(path ?? ""), stroke];
  for (const minDistance of MIN_DISTANCES) {
    const candidate = strokes
      .map((points) => formatStroke(thinStroke(points, minDistance)))
      .join("");
    if (candidate.length <= MAX_SIGNATURE_LENGTH) return candidate;
  }
  return path;
}
