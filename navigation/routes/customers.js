import CustomerDetailScreen from "../../screens/customers/CustomerDetail/CustomerDetailScreen.js";

export const CUSTOMER_ROUTES = {
  CustomerDetail: {
    component: CustomerDetailScreen,
    path: "customers/:customerId",
  },
};
