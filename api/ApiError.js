/**
 * A failed request, with a message fit to show. `isFromServer` is false when
 * nothing answered, or something else did, such as a proxy or a Wi-Fi login page.
 */
class ApiError extends Error {
  name = "ApiError";

  constructor({ code, message, status = 0, body, isFromServer = false }) {
    super(message);
    Object.assign(this, { code, status, body, isFromServer });
  }
}

const GATEWAY_STATUSES = [502, 503, 504];

export function createForeignResponseError(status) {
  return new ApiError({
    code: "foreign_response",
    message: GATEWAY_STATUSES.includes(status)
      ? "The server is not answering right now."
      : "Drumside could not be reached. This network may need a login.",
    status,
  });
}

/** `isOverdue`: the request ran for its whole timeout. Android gives no other sign. */
export function translateAxiosError({ response, code }, { isOverdue } = {}) {
  if (code === "ERR_CANCELED") {
    return new ApiError({
      code: "cancelled",
      message: "The request was cancelled.",
    });
  }
  if (!response) {
    return isOverdue || code === "ETIMEDOUT"
      ? new ApiError({
          code: "timeout",
          message: "The server took too long to answer.",
        })
      : new ApiError({
          code: "network",
          message: "No connection to the server.",
        });
  }
  const { status, data: body } = response;
  if (typeof body?.code !== "string" || typeof body.message !== "string") {
    return createForeignResponseError(status);
  }
  const { message } = body;
  return new ApiError({
    code: body.code,
    message,
    status,
    body,
    isFromServer: true,
  });
}
