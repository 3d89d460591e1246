import { maxHeaderSize } from "node:http";
import compress from "@fastify/compress";
import Fastify, { type FastifyInstance } from "fastify";
import { createContext, type ContextOptions } from "./context";
import { notFound } from "./errors";
import { DEFAULT_HEADERS } from "./headers";
import { speakJson } from "./json";
import { BODY_BYTES, REQUEST_TIMEOUT_MS, SHUTDOWN_GRACE_MS } from "./limits";
import { apiRoutes } from "./routes";
import { webRoutes } from "./routes/web";
import { sendError } from "./send-error";

export interface ServerOptions extends ContextOptions {
  /** The folder of the web build. Without it, only the API is served. */
  webRoot?: string;
  /** The addresses of the proxies whose X-Forwarded-For is believed, joined by commas. */
  trustProxy?: string;
  /** Where failures are logged, as JSON lines. Requests themselves never are. */
  logTo?: { write(line: string): void };
}

/** The caller listens, and closes the store after the server. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { webRoot, trustProxy = false, logTo } = options;
  const app = Fastify({
    logger: logTo !== undefined && { level: "warn", stream: logTo },
    // Requests are not logged, so none needs a logger of its own.
    childLoggerFactory: (logger) => logger,
    trustProxy,
    bodyLimit: BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // An id's length is for its schema to judge, with a clear message.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: sendError,
    return503OnClosing: false,
  });

  speakJson(app);
  app.setErrorHandler(sendError);
  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  await app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });
  await apiRoutes(app, await createContext(options));

  if (webRoot === undefined) {
    app.setNotFoundHandler(() => {
      throw notFound("address");
    });
  } else await app.register((scope) => webRoutes(scope, webRoot), { prefix: "/" });
  return app;
}

/** Stops taking connections and lets the requests in flight finish, for a while. */
export async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection would otherwise stay open long after its last reply.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
