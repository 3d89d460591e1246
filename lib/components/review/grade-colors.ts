import type { Grade } from "@/domain/wire/learner";
import type { Colors } from "@/lib/theme";

export const GRADE_COLORS: Record<Grade, keyof Colors> = {
  0: "danger",
  1: "accentText",
  2: "success",
  3: "primaryText",
};
