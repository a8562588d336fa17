export const getLotMonthKey = (lotId, timestamp) =>
  `${lotId} ${timestamp.slice(0, 7)}`;
