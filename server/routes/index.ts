import type { Context, Routes } from "../context";
import { authRoutes } from "./auth";
import { contentRoutes } from "./content";
import { healthRoutes } from "./health";
import { learnerRoutes } from "./learner";
import { mediaRoutes } from "./media";

export async function apiRoutes(app: Routes, context: Context): Promise<void> {
  healthRoutes(app, context);
  mediaRoutes(app, context);
  await app.register((scope: Routes) => authRoutes(scope, context));

  await app.register((signedIn: Routes, _options, done) => {
    signedIn.decorateRequest("caller");
    // Before the body is read, so that a stranger cannot make us parse a large one.
    signedIn.addHook("onRequest", async (request) => {
      request.caller = await context.sessions.authenticate(request.headers.authorization);
    });
    contentRoutes(signedIn, context);
    learnerRoutes(signedIn, context);
    done();
  });
}
