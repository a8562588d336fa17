export const getBillingLink = (customerId) => ({
  icon: "card-outline",
  title: "Billing details",
  subtitle: "Address, terms and tax",
  routeName: "CustomerBilling",
  params: { customerId },
});
