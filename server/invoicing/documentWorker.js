import { parentPort } from "node:worker_threads";
import { formatUbl } from "./formatUbl.js";
import { renderDocument } from "./renderDocument.js";
import { renderStatement } from "./renderStatement.js";

const RENDERERS = {
  pdf: renderDocument,
  xml: formatUbl,
  statement: renderStatement,
};

parentPort.on("message", async ({ name, args }) => {
  parentPort.postMessage(await RENDERERS[name](...args));
});
