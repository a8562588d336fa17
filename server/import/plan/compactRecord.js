/**
 * A copy that takes less memory. V8 gives an object that was built by spreading
 * its own hidden class, while parsed objects share one.
 */
export const compactRecord = (record) => JSON.parse(JSON.stringify(record));
