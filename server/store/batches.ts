/** Keeps a statement well under either database's limit on parameters. */
const BATCH_SIZE = 500;

export function batches<Value>(values: readonly Value[], size = BATCH_SIZE): Value[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, n) => values.slice(n * size, (n + 1) * size));
}

/** The leading values that fit in a budget. The first always does, so that a download always moves on. */
export function withinBudget<Value>(values: readonly Value[], budget: number, sizeOf: (value: Value) => number) {
  let total = 0;
  const firstOver = values.findIndex((value) => (total += sizeOf(value)) > budget);
  return values.slice(0, firstOver === -1 ? values.length : Math.max(1, firstOver));
}
