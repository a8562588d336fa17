const DETAIL_ROUTES = {
  orders: { name: "OrderDetail", idParam: "orderId" },
  lots: { name: "LotDetail", idParam: "lotId" },
  customers: { name: "CustomerDetail", idParam: "customerId" },
  products: { name: "ProductEditor", idParam: "productId" },
  roastedStock: { name: "BatchDetail", idParam: "batchId" },
  invoices: { name: "InvoiceDetail", idParam: "invoiceId" },
  creditNotes: { name: "CreditNoteDetail", idParam: "creditNoteId" },
  cuppings: { name: "CuppingDetail", idParam: "cuppingId" },
  contracts: { name: "ContractDetail", idParam: "contractId" },
};

export const KINDS_WITH_DETAIL = Object.keys(DETAIL_ROUTES);

/** The `{name, params}` of the screen that shows a record. */
export function getDetailRoute(kind, id) {
  const { name, idParam } = DETAIL_ROUTES[kind];
  return { name, params: { [idParam]: id } };
}
