import { COMMANDS } from "@drumside/domain/changes/commands.js";
import { useEffect } from "react";
import { useEngine } from "../hooks/useWorkspace.js";
import { waitForPaint } from "../utils/waitForPaint.js";
import { FORM_SHEETS } from "./routes/sheets.js";

// Imports are lazy (babel.config.cjs). The first save would otherwise build
// every command's schema, and the first sheet would load all the others.
const MODULE_LOADERS = [() => COMMANDS, () => FORM_SHEETS];

async function runAfterStart(engine) {
  await waitForPaint();
  engine.startSync();
  for (const loadModule of MODULE_LOADERS) {
    await waitForPaint();
    loadModule();
  }
}

/** Does what the first screen does not need, once that is painted. */
export function useWorkAfterStart() {
  const engine = useEngine();
  useEffect(() => {
    runAfterStart(engine);
  }, [engine]);
}
