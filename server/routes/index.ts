import { callLimit } from "../call-limit";
import type { Context, Routes } from "../context";
import { authRoutes } from "./auth";
import { contentRoutes } from "./content";
import { healthRoutes } from "./health";
import { learnerRoutes } from "./learner";
import { mediaRoutes } from "./media";

export async function apiRoutes(app: Routes, context: Context): Promise<void> {
  const { sessions, rateLimits, now } = context;
  const countCall = rateLimits === false ? undefined : callLimit(rateLimits.learnerPerMinute, now);

  healthRoutes(app, context);
  mediaRoutes(app, context);
  await app.register((scope: Routes) => authRoutes(scope, context));

  await app.register((signedIn: Routes, _options, done) => {
    signedIn.decorateRequest("caller");
    // Before the body is read, so that a stranger cannot make us parse a large one.
    signedIn.addHook("onRequest", async (request) => {
      request.caller = await sessions.authenticate(request.headers.authorization);
      countCall?.(request.caller.key);
    });
    contentRoutes(signedIn, context);
    learnerRoutes(signedIn, context);
    done();
  });
}
