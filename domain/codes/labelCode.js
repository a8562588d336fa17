/** The text of a record's QR code. `type` is "lot", "order" or "cust". */
export const formatLabelCode = (type, code) => `rc:${type}:${code}`;
