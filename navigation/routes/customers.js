export const CUSTOMER_ROUTES = {
  CustomerDetail: {
    getComponent: () =>
      require("../../screens/customers/CustomerDetail/CustomerDetailScreen.js")
        .default,
    path: "customers/:customerId",
  },
};
