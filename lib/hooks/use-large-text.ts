import { useState } from "react";
import { textScale } from "@/lib/platform/text-scale";

const TWO_LABELS_FIT_UP_TO = 1.3;

/** Whether text is too large for two labelled buttons to share a row. */
export function useLargeText(): boolean {
  return useState(() => textScale() > TWO_LABELS_FIT_UP_TO)[0];
}
