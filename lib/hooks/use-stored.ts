import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Learner } from "@/lib/account/learner";
import type { Source } from "@/lib/query-client";
import { useLearner } from "./use-learner";

/** Reads from the phone's databases, and again after each change to `sources`. A hidden screen waits until it shows. */
export function useStored<Data>(
  sources: Source[],
  key: readonly unknown[],
  read: (learner: Learner) => Promise<Data>,
): UseQueryResult<Data> {
  const learner = useLearner();
  return useQuery({ queryKey: [sources, ...key], queryFn: () => read(learner), subscribed: useIsFocused() });
}
