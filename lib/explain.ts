import { t } from "i18next";
import { ApiError } from "./api/api";

const FULL_DISK = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|quota/i;

export function isFullDisk(error: unknown): boolean {
  return !(error instanceof ApiError) && FULL_DISK.test(String(error));
}

/** A failure in words for the learner. */
export function explain(error: unknown): string {
  if (error instanceof ApiError) return error.failure === "refused" ? error.message : t(`problems.${error.failure}`);
  if (isFullDisk(error)) return t("problems.fullDisk");
  return t("problems.unexpected", { cause: error instanceof Error ? error.message : String(error) });
}
