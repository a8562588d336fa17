import assert from "node:assert/strict";
import { test } from "node:test";
import { inspect } from "node:util";
import fc from "fast-check";
import { redactError } from "../../../services/crashReports/redactError.js";

const HERMES_FRAME =
  "    at saveOrder (address at index.android.bundle:1:48213)";

test("a redacted error is the same whatever its message was", () => {
  const lines = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string().map((text) => `    at ${text} (dock:10:30)`),
  );
  fc.assert(
    fc.property(fc.array(lines), (messageLines) => {
      const error = new RangeError(messageLines.join("\n"));
      error.stack = `${error}\n${HERMES_FRAME}`;
      const { message, stack } = redactError(error);
      assert.equal(message, "RangeError");
      assert.equal(stack, `RangeError\n${HERMES_FRAME}`);
    }),
    { seed: 1 },
  );
});

test("a name that is no error type is dropped, with every other property", () => {
  const error = new Error("", { cause: "Harbour Deli" });
  const redacted = redactError(Object.assign(error, { name: "Harbour Deli" }));
  assert.doesNotMatch(inspect(redacted), /Harbour/);
});
