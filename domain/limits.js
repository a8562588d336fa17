export const MAX_BATCH_SIZE = 500;
export const MAX_BODY_BYTES = 4 * 1024 * 1024;
export const MAX_SOCKET_MESSAGE_BYTES = 8 * 1024;
export const MAX_SOCKET_MESSAGES_PER_PING = 100;
export const MAX_ORDER_LINES = 200;
export const MAX_LINE_QUANTITY = 9999;
export const MAX_ADJUSTMENT_KG = 10_000;
export const MAX_STOCK_KG = 999_999_999;
// Enough for ounces with 4 decimals, converted exactly.
export const MAX_KG_DECIMALS = 16;
export const MAX_UNIT_PRICE = 99_999_999;
export const MAX_AMOUNT = 999_999_999_999;
export const MAX_CODE_LENGTH = 64;
export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_CONTRACT_BAGS = 99_999;
export const MAX_LEAD_TIME_DAYS = 365;
