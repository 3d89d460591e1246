import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { describeIssue, Refusal } from "./errors";

/** Requests are checked against the zod schemas. Replies are typed by them, and were checked on their way in. */
export function speakJson(app: FastifyInstance): void {
  // Keys such as __proto__ need no search of their own: the schemas copy only the fields that they name.
  const parseJson = app.getDefaultJsonParser("ignore", "ignore");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) => {
    // Many clients name the type on every call, even one with no body.
    if (text === "") done(null, undefined);
    else void parseJson(request, text, done);
  });

  app.setValidatorCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (input) => {
      const { data, error } = compiled.safeParse(input);
      return error === undefined ? { value: data } : { error: new Refusal(400, "bad_request", describeIssue(error)) };
    };
  });
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
}
