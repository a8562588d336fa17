/** The `{name, address, phone, doorNote}` that `order` goes to. */
export function getRecipient(records, order) {
  const { customerId, shipToName, shipToAddress } = order;
  const customer = records.get("customers", customerId);
  // Another recipient has neither the customer's address nor their phone.
  const isOwnAddress = !shipToName && !shipToAddress;
  return {
    name: shipToName ?? customer.name,
    address: isOwnAddress ? customer.address : shipToAddress,
    phone: shipToName ? null : customer.phone,
    doorNote: isOwnAddress ? customer.doorNote : null,
  };
}
