/** The rows of a margin report that are neither a product nor a customer, in order. */
export const MARGIN_LINE_LABELS = {
  samples: "Samples",
  cancelled: "Sent, then cancelled",
  rejects: "Rejected roasts",
  writeOffs: "Write-offs",
  greenLosses: "Green losses and samples",
};
