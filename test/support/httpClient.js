/** A plain HTTP client whose calls resolve to `{status, body}` and never throw. */
export function createTestClient(url, token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  return {
    sendRequest,
    get: (path) => sendRequest("GET", path),
    post: (path, body = {}) => sendRequest("POST", path, body),
    patch: (path, body) => sendRequest("PATCH", path, body),
  };
}
