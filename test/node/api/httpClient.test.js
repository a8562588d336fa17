import assert from "node:assert/strict";
import { test } from "node:test";
import { AxiosError } from "axios";
import { createHttpClient } from "../../../api/httpClient.js";

const http = createHttpClient("http://127.0.0.1");

/** Fails after `elapsedMs` as on Android, which reports a timeout as a network error. */
function sendFailingRequest({ mock }, elapsedMs) {
  const now = mock.method(performance, "now", () => 0);
  async function adapter() {
    now.mock.mockImplementation(() => elapsedMs);
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
  }
  return http.get("/sync", {}, { adapter });
}

test("a failure after the whole timeout is a timeout", (context) =>
  assert.rejects(sendFailingRequest(context, 15_000), { code: "timeout" }));

test("an earlier failure is a lost connection", (context) =>
  assert.rejects(sendFailingRequest(context, 14_000), { code: "network" }));

test("an aborted request is cancelled", () =>
  assert.rejects(http.get("/sync", {}, { signal: AbortSignal.abort() }), {
    name: "ApiError",
    code: "cancelled",
  }));
