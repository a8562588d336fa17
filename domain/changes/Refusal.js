/**
 * An expected rejection whose `message` is fit to show to the user. `details`
 * is merged into the HTTP body; its `fields` maps input paths to messages.
 */
export class Refusal extends Error {
  constructor(code, message, { status = 422, ...details } = {}) {
    super(message);
    this.name = "Refusal";
    this.code = code;
    this.status = status;
    this.details = details;
  }

  toResponse(clientId) {
    const { status, code, message, details } = this;
    return { status, body: { code, message, ...details, clientId } };
  }
}
