import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { notFound } from "../errors";
import { IMMUTABLE, PAGE_HEADERS } from "../headers";

/** The bundler puts a file's hash in its name, as in entry-<hash>.js and icon.<hash>@2x.png. */
const HASHED_FILE = /[.-][\da-f]{32}(@[\d.]+x)?\.\w+$/;
const API_OR_ASSET = /^\/(auth|feed|sync|items|lexemes|notices|me|media|health|assets|_expo)([/?]|$)/;

function isPageNavigation({ method, url, headers }: FastifyRequest): boolean {
  return ["GET", "HEAD"].includes(method) && (headers.accept ?? "").includes("text/html") && !API_OR_ASSET.test(url);
}

/** The web build. Its router runs in the page, so any page's address gets index.html. */
export async function webRoutes(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    acceptRanges: false,
    dotfiles: "ignore",
    schemaHide: true,
  });
  app.addHook("onSend", (request, reply, _payload, done) => {
    reply.headers(PAGE_HEADERS);
    if (reply.statusCode < 400) {
      const isHashed = !request.is404 && HASHED_FILE.test(request.url.split("?")[0]!);
      reply.header("cache-control", isHashed && !isPageNavigation(request) ? IMMUTABLE : "no-cache");
    }
    done();
  });
  app.setNotFoundHandler((request, reply) => {
    if (!isPageNavigation(request)) throw notFound("address");
    return reply.sendFile("index.html");
  });
}
