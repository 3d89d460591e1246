import { useIsFocused } from "expo-router";
import { useDrawerStatus } from "expo-router/drawer";
import { useEffect } from "react";
import { GRADES } from "@/domain/scheduler";
import type { Grade } from "@/domain/wire/learner";
import { listenForShortcuts } from "@/lib/platform/shortcuts";

/** Space reveals and 1–4 grade, but only while the card is what the learner is looking at. */
export function useReviewKeys(onReveal: () => void, onGrade: (grade: Grade) => void): void {
  const archiveClosed = useDrawerStatus() === "closed";
  const inFront = useIsFocused() && archiveClosed;
  useEffect(() => {
    if (!inFront) return;
    const gradeKeys = GRADES.map((grade) => [String(grade + 1), () => onGrade(grade)] as const);
    return listenForShortcuts({ " ": onReveal, ...Object.fromEntries(gradeKeys) });
  }, [inFront, onReveal, onGrade]);
}
