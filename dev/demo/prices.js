export const PRICES_BY_CUSTOMER = {
  HARBOUR: { "ESP-1000": "24.50", "ESP-250": "7.90", "GUJI-250": "11.80" },
  MERIDIAN: { "ESP-1000": "23.00", "HUILA-1000": "29.50" },
  MOKKA: { "NYERI-250": "6.50" },
  SALT: { "ESP-1000": "25.00" },
};

export const getDemoPrice = ({ code }, { sku, unitPrice }) =>
  PRICES_BY_CUSTOMER[code]?.[sku] ?? unitPrice;
