import { contextCost, type Neighbour } from "./context";

export interface Option {
  value: Neighbour;
  cost: number;
}

const EDGE: Option[] = [{ value: "edge", cost: 0 }];

function normalised(weights: number[]): number[] {
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / total);
}

/** For each option of each column, the weight of all the paths that lead up to it. */
function sweep(columns: readonly (readonly Option[])[], pairCost: (from: Neighbour, to: Neighbour) => number) {
  let previous: readonly Option[] = EDGE;
  let weights = [1];
  return columns.map((options) => {
    const arriving = options.map(({ value }) =>
      previous.reduce((sum, from, at) => sum + (weights[at] ?? 0) * Math.exp(-pairCost(from.value, value)), 0),
    );
    weights = normalised(options.map(({ cost }, at) => (arriving[at] ?? 0) * Math.exp(-cost)));
    previous = options;
    return arriving;
  });
}

/** The probability of each option of each word in a clause, given its neighbours: the forward-backward algorithm. */
export function weighInContext(columns: readonly (readonly Option[])[]): number[][] {
  const forward = sweep(columns, contextCost);
  const backward = sweep([...columns].reverse(), (from, to) => contextCost(to, from)).reverse();
  return columns.map((options, column) =>
    normalised(
      options.map(({ cost }, at) => Math.exp(-cost) * (forward[column]?.[at] ?? 0) * (backward[column]?.[at] ?? 0)),
    ),
  );
}
