import { SCHEMA_VERSION_HEADER } from "@drumside/domain/changes/protocol.js";
import { SCHEMA_VERSION } from "@drumside/domain/records/kinds.js";
import axios from "axios";
import { createForeignResponseError, translateAxiosError } from "./ApiError.js";

const REQUEST_TIMEOUT_MS = 15_000;
// A full page, batch or file can take this long on a weak mobile connection.
export const BULK_TIMEOUT_MS = 60_000;

const isObject = (body) => typeof body === "object" && body !== null;

/** An attachment becomes `{name, mimeType, bytes}`; an error stays JSON. */
function decodeFileResponse(bytes, headers) {
  const mimeType = headers["content-type"]?.split(";")[0];
  if (mimeType === "application/json") {
    return JSON.parse(new TextDecoder().decode(bytes));
  }
  const name = headers["content-disposition"]?.match(/filename="(.+)"/)?.[1];
  return name && { name, mimeType, bytes };
}

/**
 * Sends requests with the session's token, and refreshes it once after a 401.
 * `session` is `{tokens, onTokensRefreshed, onEnded}`, or absent before sign-in.
 */
export function createHttpClient(apiUrl, session) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { [SCHEMA_VERSION_HEADER]: SCHEMA_VERSION },
    transitional: { clarifyTimeoutError: true },
  });
  let tokens = session?.tokens;
  let activeRefresh = null;

  client.interceptors.request.use((config) => {
    if (tokens) config.headers.Authorization = `Bearer ${tokens.token}`;
    return config;
  });

  async function sendOnce({ isExpectedBody = isObject, ...config }) {
    const deadlineMs =
      performance.now() + (config.timeout ?? REQUEST_TIMEOUT_MS);
    const { status, data } = await client.request(config).catch((error) => {
      const isOverdue = performance.now() >= deadlineMs;
      throw translateAxiosError(error, { isOverdue });
    });
    if (!isObject(data) || !isExpectedBody(data)) {
      throw createForeignResponseError(status);
    }
    return data;
  }

  async function refreshTokens() {
    tokens = await sendOnce({
      method: "POST",
      url: "/auth/refresh",
      data: { refreshToken: tokens.refreshToken },
      isExpectedBody: (body) => typeof body.token === "string",
    });
    await session.onTokensRefreshed(tokens);
  }

  async function resendWithFreshToken(config, rejectedTokens) {
    try {
      if (tokens === rejectedTokens) {
        activeRefresh ??= refreshTokens().finally(() => {
          activeRefresh = null;
        });
        await activeRefresh;
      }
      return await sendOnce(config);
    } catch (error) {
      if (error.code === "unauthorized") session.onEnded();
      throw error;
    }
  }

  /** Resolves to the body of a 2xx response, or rejects with an ApiError. */
  async function sendRequest(config) {
    const usedTokens = tokens;
    try {
      return await sendOnce(config);
    } catch (error) {
      if (error.code !== "unauthorized" || !session) throw error;
      return resendWithFreshToken(config, usedTokens);
    }
  }

  return {
    sendRequest,
    get: (url, params, options) => sendRequest({ url, params, ...options }),
    post: (url, data, options) =>
      sendRequest({ method: "POST", url, data, ...options }),
    fetchFile: (config) =>
      sendRequest({
        responseType: "arraybuffer",
        transformResponse: decodeFileResponse,
        timeout: BULK_TIMEOUT_MS,
        ...config,
      }),
    getToken: () => tokens.token,
  };
}
