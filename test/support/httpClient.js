/** A plain HTTP client whose calls resolve to `{status, body}` and never throw. */
export function createTestClient(url, token, defaultHeaders) {
  /** Sends `body` as it is, with fetch's other options. */
  async function sendRawRequest(method, path, { headers, ...options } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...defaultHeaders,
        ...headers,
      },
      ...options,
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  const sendRequest = (method, path, body) =>
    sendRawRequest(method, path, {
      headers: body !== undefined && { "content-type": "application/json" },
      body: JSON.stringify(body),
    });

  return {
    sendRawRequest,
    sendRequest,
    get: (path) => sendRequest("GET", path),
    post: (path, body = {}) => sendRequest("POST", path, body),
    patch: (path, body) => sendRequest("PATCH", path, body),
  };
}

/** The number of responses with each status, such as `{200: 1, 422: 9}`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

/** Calls `sendRequest(index)` `count` times at once. */
export const sendInParallel = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
