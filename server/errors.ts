import type { z } from "zod";
import { ACCOUNT_DELETED } from "@/domain/wire/account";

/** An answer that we mean to give: its message is for the learner or the caller's developer. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const notFound = (what: string) => new Refusal(404, "not_found", `There is no such ${what}.`);
export const accountDeleted = () => new Refusal(401, ACCOUNT_DELETED, "This account has been deleted.");

export function rateLimited(milliseconds: number, what = "attempts"): Refusal {
  const minutes = Math.max(1, Math.ceil(milliseconds / 60_000));
  const message = `Too many ${what}. Try again in ${minutes === 1 ? "a minute" : `${minutes} minutes`}.`;
  return new Refusal(429, "rate_limited", message, Math.ceil(milliseconds / 1000));
}

/** The first thing wrong. Our own messages are whole sentences; zod's need the field's name. */
export function describeIssue({ issues: [issue] }: z.ZodError): string {
  if (issue === undefined) return "The value is not valid.";
  const standsAlone = issue.path.length === 0 || issue.message.endsWith(".");
  return standsAlone ? issue.message : `${issue.path.join(".")}: ${issue.message}`;
}
