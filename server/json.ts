import type { FastifyInstance } from "fastify";
import type { z } from "zod";
import { describeIssue, Refusal } from "./errors";

/** Requests are checked against the zod schemas. Replies are typed by them, and were checked on their way in. */
export function speakJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) => {
    // Many clients name the type on every call, even one with no body.
    if (text === "") done(null, undefined);
    else void parseJson(request, text, done);
  });

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error === undefined ? { value: data } : { error: new Refusal(400, "bad_request", describeIssue(error)) };
  });
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
}
