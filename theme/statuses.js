const defineStatus = (label, tone, icon) => ({ label, tone, icon });

/** The label, tone and icon of every enum value that users see. */
export const statuses = {
  order: {
    draft: defineStatus("Draft", "slate", "create-outline"),
    confirmed: defineStatus("Confirmed", "violet", "checkmark-circle-outline"),
    cancelled: defineStatus("Cancelled", "red", "close-circle-outline"),
  },
  fulfillment: {
    unfulfilled: defineStatus("Unfulfilled", "slate", "ellipse-outline"),
    picking: defineStatus("Picking", "sky", "basket-outline"),
    packed: defineStatus("Packed", "blue", "cube-outline"),
    shipped: defineStatus("Shipped", "amber", "car-outline"),
    delivered: defineStatus("Delivered", "green", "checkmark-done-outline"),
  },
  production: {
    planned: defineStatus("Planned", "slate", "calendar-outline"),
    roasting: defineStatus("Roasting", "amber", "flame-outline"),
    done: defineStatus("Done", "green", "checkmark-done-outline"),
  },
  due: {
    due: defineStatus("Due", "amber", "time-outline"),
    late: defineStatus("Late", "red", "alarm-outline"),
  },
  standing: {
    paused: defineStatus("Paused", "amber", "pause-circle-outline"),
    skipped: defineStatus("Skipped", "slate", "play-skip-forward-outline"),
  },
  stop: {
    unpacked: defineStatus("Not packed yet", "slate", "basket-outline"),
    packed: defineStatus("Ready to load", "blue", "cube-outline"),
    onVan: defineStatus("On the van", "amber", "car-outline"),
    failed: defineStatus("Not delivered", "red", "arrow-undo-outline"),
    delivered: defineStatus("Delivered", "green", "checkmark-done-outline"),
  },
  lineMark: {
    once: defineStatus("This time only", "sky", "today-outline"),
    sample: defineStatus("Sample", "green", "gift-outline"),
    deliveryCharge: defineStatus("Delivery charge", "slate", "car-outline"),
  },
  orderMark: {
    hasChange: defineStatus("Change waiting", "amber", "swap-horizontal"),
    isChange: defineStatus("Change to confirm", "amber", "swap-horizontal"),
    short: defineStatus("Short", "amber", "remove-circle-outline"),
    followUp: defineStatus("Follow-up", "sky", "return-down-forward-outline"),
  },
  productRole: {
    coffee: defineStatus("Coffee", "violet", "cafe-outline"),
    pack: defineStatus("Pack", "blue", "bag-outline"),
    standalone: defineStatus("Own stock", "sky", "cube-outline"),
    notCoffee: defineStatus("Not coffee", "slate", "pricetag-outline"),
  },
  plan: {
    short: defineStatus("To roast", "violet", "flame-outline"),
    covered: defineStatus("Covered", "green", "checkmark-done-outline"),
    nearMiss: defineStatus("Nearly covered", "amber", "remove-circle-outline"),
  },
  loss: {
    usual: defineStatus("Usual loss", "slate", "trending-down-outline"),
    unusual: defineStatus("Unusual loss", "amber", "warning-outline"),
  },
  freshness: {
    fresh: defineStatus("Fresh", "green", "leaf-outline"),
    stale: defineStatus("Stale", "amber", "hourglass-outline"),
  },
  batch: {
    rejected: defineStatus("Rejected", "red", "ban-outline"),
    usedUp: defineStatus("Used up", "slate", "file-tray-outline"),
  },
  review: {
    untraced: defineStatus("Untraced", "amber", "git-branch-outline"),
    roastTime: defineStatus("Question", "sky", "help-circle-outline"),
    difference: defineStatus("Difference", "amber", "scale-outline"),
  },
  allocation: {
    stated: defineStatus("Chosen", "green", "checkmark-circle-outline"),
    assumed: defineStatus("Assumed", "slate", "help-circle-outline"),
  },
  certainty: {
    stated: defineStatus("Received", "green", "checkmark-circle-outline"),
    assumed: defineStatus("Probably received", "sky", "ellipse-outline"),
    possible: defineStatus("May have received", "amber", "help-circle-outline"),
  },
  batchEvent: {
    roasted: defineStatus("Roasted", "amber", "flame-outline"),
    opened: defineStatus("Opening stock", "green", "download-outline"),
    corrected: defineStatus("Corrected", "slate", "create-outline"),
    counted: defineStatus("Weighed", "sky", "scale-outline"),
    writtenOff: defineStatus("Written off", "red", "trash-outline"),
    mixed: defineStatus("Mixed", "amber", "git-merge-outline"),
    bagged: defineStatus("Bagged", "violet", "bag-outline"),
    bagsOpened: defineStatus("Bags opened", "slate", "bag-remove-outline"),
    bagsCounted: defineStatus("Bags counted", "sky", "bag-check-outline"),
    bagsWrittenOff: defineStatus("Bags written off", "red", "trash-outline"),
    returned: defineStatus("Back on the shelf", "green", "arrow-undo-outline"),
    held: defineStatus("On hold", "amber", "pause-circle-outline"),
    released: defineStatus("Released", "green", "play-circle-outline"),
    voided: defineStatus("Voided", "red", "close-circle-outline"),
  },
  adjustment: {
    receipt: defineStatus("Receipt", "green", "download-outline"),
    loss: defineStatus("Loss", "red", "trending-down-outline"),
    sample: defineStatus("Sample", "sky", "flask-outline"),
    correction: defineStatus("Correction", "slate", "swap-vertical-outline"),
    roast: defineStatus("Roast", "amber", "flame-outline"),
  },
  callOff: { late: defineStatus("Late", "amber", "time-outline") },
  interaction: {
    call: defineStatus("Call", "green", "call-outline"),
    email: defineStatus("E-mail", "sky", "mail-outline"),
    visit: defineStatus("Visit", "violet", "storefront-outline"),
    note: defineStatus("Note", "slate", "document-text-outline"),
  },
  role: {
    admin: defineStatus("Admin", "violet", "key-outline"),
    sales: defineStatus("Sales", "sky", "receipt-outline"),
    warehouse: defineStatus("Warehouse", "green", "leaf-outline"),
    production: defineStatus("Production", "amber", "flame-outline"),
  },
  change: {
    queued: defineStatus("Waiting to sync", "amber", "cloud-upload-outline"),
    sending: defineStatus("Sending", "sky", "sync-outline"),
    blocked: defineStatus("Held back", "slate", "pause-circle-outline"),
    failed: defineStatus("Sync failed", "red", "alert-circle-outline"),
  },
  connection: {
    live: defineStatus("Live", "green", "radio-button-on"),
    polling: defineStatus("Synced", "green", "cloud-done-outline"),
    syncing: defineStatus("Syncing", "sky", "sync-outline"),
    offline: defineStatus("Offline", "amber", "cloud-offline-outline"),
  },
  record: {
    lowStock: defineStatus("Low stock", "amber", "warning-outline"),
    replaced: defineStatus("Replaced", "amber", "swap-horizontal"),
    differs: defineStatus("Differs", "amber", "git-compare-outline"),
    paid: defineStatus("Paid", "green", "card-outline"),
    customerPrice: defineStatus("Customer price", "green", "pricetag-outline"),
    archived: defineStatus("Archived", "slate", "archive-outline"),
  },
};
