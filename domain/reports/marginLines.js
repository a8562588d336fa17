/** The rows of a margin report that are neither a product nor a customer, in order. */
export const MARGIN_LINE_LABELS = {
  samples: "Samples",
  cancelled: "Sent, then cancelled",
  rejects: "Rejected roasts",
  writeOffs: "Write-offs",
  shelfCounts: "Roasted stock count differences",
  greenLosses: "Green losses and samples",
  greenCounts: "Green stock count differences",
};
