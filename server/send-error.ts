import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { notFound, Refusal } from "./errors";
import { isOutage } from "./store/outage";
import { StorageFull } from "./store/sync";

const OUTAGE_RETRY_SECONDS = 5;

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
