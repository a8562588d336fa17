import { getDocumentTitle } from "@drumside/domain/invoicing/kinds.js";
import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { isReplaced } from "@drumside/domain/orders/orderState.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import { describeSchedule } from "@drumside/domain/standing/schedule.js";
import { createSearch } from "@drumside/domain/values/search.js";
import { statuses } from "../../theme/index.js";
import { getDetailRoute } from "../../utils/detailRoutes.js";
import { joinDetails } from "../../utils/joinDetails.js";

const getCustomerName = ({ customerId }, tables) =>
  tables.customers.byId.get(customerId)?.name;

const DOCUMENT_SOURCE = {
  listTexts: (document, tables) => [
    getDocumentTitle(document),
    getCustomerName(document, tables),
  ],
  getValue: ({ grossTotal }, format) => format.formatMoney(grossTotal),
};

/**
 * What is searched, in the order shown. `listTexts` gives a row's title and then
 * its details, all of which are matched. `getRoute` defaults to the detail screen.
 */
const SOURCES = [
  {
    kind: "customers",
    title: "Customers",
    listTexts: ({ name, code }) => [name, code],
  },
  {
    kind: "products",
    title: "Products",
    listTexts: (product) => [getProductLabel(product), product.sku],
  },
  {
    kind: "lots",
    title: "Green lots",
    listTexts: ({ code, origin, producer }) => [code, origin, producer],
  },
  {
    kind: "orders",
    title: "Orders",
    isListed: (order) => !isReplaced(order),
    listTexts: (order, tables) => [
      getOrderTitle(order),
      getCustomerName(order, tables),
      order.poNumber,
    ],
    getValue: ({ netTotal }, format) => format.formatMoney(netTotal),
  },
  {
    kind: "standingOrders",
    title: "Standing orders",
    listTexts: (standingOrder, tables) => [
      getCustomerName(standingOrder, tables),
      describeSchedule(standingOrder),
    ],
    getRoute: (standingOrderId) => ({
      name: "StandingOrderEditor",
      params: { standingOrderId },
    }),
  },
  { ...DOCUMENT_SOURCE, kind: "invoices", title: "Invoices" },
  { ...DOCUMENT_SOURCE, kind: "creditNotes", title: "Credit notes" },
  {
    kind: "roastedStock",
    title: "Batches",
    listTexts: (batch, { products }) => [
      getBatchTitle(batch),
      products.byId.get(batch.productId)?.name,
    ],
    getValue: ({ roastDate }, format) => format.formatDate(roastDate),
    getRoute: (batchId) => ({
      name: "BatchDetail",
      params: { batchId, mode: "edit" },
    }),
  },
  {
    kind: "contracts",
    title: "Contracts",
    listTexts: ({ code, coffee, supplierId }, { suppliers }) => [
      code,
      coffee,
      suppliers.byId.get(supplierId)?.name,
    ],
  },
  {
    kind: "suppliers",
    title: "Suppliers",
    listTexts: ({ name }) => [name],
    getRoute: (supplierId) => ({
      name: "SupplierEditor",
      params: { supplierId },
    }),
  },
  {
    kind: "users",
    title: "Team",
    isForAdmins: true,
    listTexts: ({ name, email }) => [name, email],
    getRoute: (userId) => ({ name: "MemberEditor", params: { userId } }),
  },
];

function describeRow(source, record, { tables, format }) {
  const [title, ...details] = source.listTexts(record, tables);
  const { name, params } =
    source.getRoute?.(record.id) ?? getDetailRoute(source.kind, record.id);
  return {
    title,
    subtitle: joinDetails(
      ...details,
      record.isArchived && statuses.record.archived.label,
    ),
    value: source.getValue?.(record, format),
    routeName: name,
    params,
  };
}

/** Returns `query => [{title, records, describeRow}]`, for the kinds with a match. */
export function createRecordSearch(tables, { hasAdminAccess }) {
  const sources = SOURCES.filter(
    ({ isForAdmins }) => hasAdminAccess || !isForAdmins,
  );
  const searches = sources.map((source) => {
    const { kind, title, listTexts, isListed = () => true } = source;
    const search = createSearch((record) => listTexts(record, tables));
    return (query) => ({
      title,
      records: search(tables[kind].list, query).filter(isListed),
      describeRow: (record, format) =>
        describeRow(source, record, { tables, format }),
    });
  });
  return (query) =>
    searches
      .map((searchKind) => searchKind(query))
      .filter(({ records }) => records.length > 0);
}
