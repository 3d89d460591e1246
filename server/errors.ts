import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import type { z } from "zod";
import { ACCOUNT_DELETED } from "@/domain/wire/account";
import { isOutage } from "./store/outage";
import { StorageFull } from "./store/sync";

const OUTAGE_RETRY_SECONDS = 5;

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

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof StorageFull) {
    return new Refusal(413, "storage_full", "This account is full, so new changes stay on this device.");
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new Refusal(413, "too_large", `The body is over the limit of ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (statusCode === 415) return new Refusal(415, "bad_request", "Send the body as application/json.");
  if (statusCode === 404) return notFound("address");
  if (statusCode < 500) return new Refusal(statusCode, "bad_request", error.message);

  // Only these fields are logged: a database error's others quote the row, which may hold an email or a hash.
  const { code, message, stack } = error;
  const route = `${request.method} ${request.routeOptions.url}`;
  if (isOutage(error)) {
    request.log.warn({ route, code }, `The database is unavailable: ${message}`);
    return new Refusal(503, "unavailable", "The server is unavailable. Try again shortly.", OUTAGE_RETRY_SECONDS);
  }
  request.log.error({ route, code, stack }, message);
  return new Refusal(500, "internal", "Something went wrong on the server.");
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, retryAfterSeconds } = refusalFor(error, request);
  if (retryAfterSeconds !== undefined) reply.header("retry-after", retryAfterSeconds);
  if (statusCode === 401) reply.header("www-authenticate", "Bearer");
  reply.code(statusCode).header("cache-control", "no-store").type("application/json").send({ code, message });
}
