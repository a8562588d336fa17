const ERROR_TYPE = /^([A-Za-z]*Error|Refusal)$/;
const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

function listStackFrames({ stack, message }) {
  // The stack starts with the message, whose lines can look like frames.
  const headerLineCount = String(message).split("\n").length;
  return String(stack)
    .split("\n")
    .slice(headerLineCount)
    .filter((line) => STACK_FRAME.test(line));
}

/** Keeps only the type and the stack frames: a message can quote a record. */
export function redactError(thrown) {
  const isError = thrown instanceof Error;
  const type = isError && ERROR_TYPE.test(thrown.name) ? thrown.name : "Error";
  const redacted = new Error(type);
  redacted.stack = [type, ...(isError ? listStackFrames(thrown) : [])].join(
    "\n",
  );
  return redacted;
}
