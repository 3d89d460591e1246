import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { recordProblem } from "./problem-log";

export type Source = "learner" | "content";

/** Queries read the phone's own databases, so they run offline and stay fresh until a write says otherwise. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recordProblem }),
  mutationCache: new MutationCache({ onError: recordProblem }),
  defaultOptions: {
    queries: { networkMode: "always", staleTime: Infinity, retry: false },
    mutations: { networkMode: "always" },
  },
});

/** Reloads each query whose key starts with a list of sources that has this one. */
export function announceChange(source: Source): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey: [sources] }) => Array.isArray(sources) && sources.includes(source),
  });
}
