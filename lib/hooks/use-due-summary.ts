import { useEffect } from "react";
import { readDueSummary, type DueSummary } from "@/lib/db/learner/due-cards";
import { onForeground } from "@/lib/platform/foreground";
import { useStored } from "./use-stored";

/** Timers stand still while a device sleeps, and its clock can be changed, so the wait is never long. */
const LONGEST_WAIT_MS = 60_000;

/** Stays true as time passes. Undefined until it is first read. */
export function useDueSummary(): DueSummary | undefined {
  const { data, dataUpdatedAt, refetch } = useStored(["learner"], ["dueSummary"], ({ db }) => readDueSummary(db));
  const nextDueAt = data?.nextDueAt;

  useEffect(() => onForeground(() => void refetch()), [refetch]);
  useEffect(() => {
    if (typeof nextDueAt !== "string") return;
    const timer = setTimeout(() => void refetch(), Math.min(Date.parse(nextDueAt) - Date.now(), LONGEST_WAIT_MS));
    return () => clearTimeout(timer);
  }, [nextDueAt, dataUpdatedAt, refetch]);

  return data;
}
