export const getBillingLink = (customerId) => ({
  icon: "card-outline",
  title: "Billing details",
  subtitle: "Address, terms and tax",
  routeName: "CustomerBilling",
  params: { customerId },
});

export const SETTINGS_LINK = {
  icon: "settings-outline",
  title: "Invoice settings",
  routeName: "InvoiceSettings",
};

/** The link to the details that an invoice's `preview` lacks or shows. */
export const getPreviewLink = (preview, customerId) =>
  preview.isAboutSeller ? SETTINGS_LINK : getBillingLink(customerId);
