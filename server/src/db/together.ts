/** Enough to spread the cost of a query. In a larger group, the first would wait for the last. */
export const LARGEST_GROUP = 25;

/** Has a `DataLoader` group what arrives in one turn of the event loop, and remember nothing. */
export const TOGETHER = {
  cache: false,
  maxBatchSize: LARGEST_GROUP,
  batchScheduleFn: setImmediate,
};
