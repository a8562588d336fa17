const EXPECTED_ERROR_NAMES = ["Refusal", "ApiError", "StorageError"];

/** Expected errors have a message for the user. Any other is a defect. */
export function isExpectedError(error) {
  return EXPECTED_ERROR_NAMES.includes(error.name);
}
