import rateLimit from "@fastify/rate-limit";
import { credentialsSchema, refreshRequestSchema, sessionTokensSchema, signInReplySchema } from "@/domain/wire/account";
import { signIn } from "../auth/sign-in";
import type { Context, Routes } from "../context";
import { rateLimited } from "../errors";
import { NO_CONTENT } from "./schemas";

export async function authRoutes(app: Routes, context: Context): Promise<void> {
  const { sessions, rateLimits } = context;
  await app.register(rateLimit, { global: false, errorResponseBuilder: (_request, { ttl }) => rateLimited(ttl) });
  const config = { rateLimit: rateLimits !== false && { max: rateLimits.authPerMinute, timeWindow: 60_000 } } as const;

  app.post(
    "/auth/signin",
    {
      config,
      schema: {
        summary: "Sign in, making the account if the email is new",
        security: [],
        body: credentialsSchema,
        response: { 200: signInReplySchema },
      },
    },
    (request) => signIn(context, request.body, request.ip),
  );

  app.post(
    "/auth/refresh",
    {
      config,
      schema: {
        summary: "Renew a session",
        security: [],
        body: refreshRequestSchema,
        response: { 200: sessionTokensSchema },
      },
    },
    (request) => sessions.refresh(request.body.refreshToken),
  );

  app.post(
    "/auth/signout",
    { config, schema: { summary: "End a session", security: [], body: refreshRequestSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await sessions.end(request.body.refreshToken);
      return reply.code(204).send();
    },
  );
}
