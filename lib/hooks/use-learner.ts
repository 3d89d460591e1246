import { createContext, use } from "react";
import type { Learner } from "@/lib/account/learner";

export const LearnerContext = createContext<Learner | undefined>(undefined);

export function useLearner(): Learner {
  const learner = use(LearnerContext);
  if (learner === undefined) throw new Error("This screen needs a signed-in learner");
  return learner;
}
