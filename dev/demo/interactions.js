export function addInteractions() {}
