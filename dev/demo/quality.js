export function addQualityRecords() {}
