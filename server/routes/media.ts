import type { FastifyRequest } from "fastify";
import parseRange from "range-parser";
import { z } from "zod";
import type { Context, Routes } from "../context";
import { notFound, Refusal } from "../errors";
import { IMMUTABLE } from "../headers";

const MEDIA_NAME = /^([\da-f]+)\.([a-z\d]+)$/;
const MEDIA_TYPES = new Map([
  ["mp3", "audio/mpeg"],
  ["m4a", "audio/mp4"],
  ["aac", "audio/aac"],
  ["wav", "audio/wav"],
  ["ogg", "audio/ogg"],
  ["flac", "audio/flac"],
  ["webp", "image/webp"],
  ["png", "image/png"],
  ["jpg", "image/jpeg"],
  ["jpeg", "image/jpeg"],
  ["gif", "image/gif"],
  ["svg", "image/svg+xml"],
]);
const FILE_REPLY = { content: { "*/*": { schema: z.unknown() } } };
const UNSATISFIABLE = -1;

/** The one range asked for. A header that is malformed, or asks for several, gets the whole file. */
function rangeOf({ headers: { range } }: FastifyRequest, size: number) {
  if (range === undefined || !/^bytes=(\d+-\d*|-\d+)$/.test(range)) return undefined;
  // A suffix longer than the file means all of it.
  if (range.startsWith("bytes=-") && Number(range.slice("bytes=-".length)) > size) return undefined;
  const ranges = parseRange(size, range);
  return typeof ranges === "number" ? UNSATISFIABLE : ranges[0];
}

export function mediaRoutes(app: Routes, { store }: Context): void {
  app.get(
    "/media/:name",
    {
      compress: false,
      schema: {
        summary: "A sound or a picture, named by its hash. Takes a Range header",
        security: [],
        params: z.object({ name: z.string() }),
        response: { 200: FILE_REPLY, 206: FILE_REPLY, 304: z.undefined() },
      },
    },
    async (request, reply) => {
      const { name } = request.params;
      const [, hash, extension] = MEDIA_NAME.exec(name) ?? [];
      const size = extension === undefined ? undefined : await store.media.sizeOf(name);
      if (extension === undefined || size === undefined) throw notFound("file");

      const etag = `"${hash}"`;
      reply.headers({
        etag,
        "cache-control": IMMUTABLE,
        "accept-ranges": "bytes",
        "access-control-allow-origin": "*",
        "content-security-policy": "default-src 'none'; media-src 'self'; style-src 'unsafe-inline'",
      });
      if (request.headers["if-none-match"]?.includes(etag)) return reply.code(304).send();

      const range = rangeOf(request, size);
      if (range === UNSATISFIABLE) {
        reply.header("content-range", `bytes */${size}`);
        throw new Refusal(416, "bad_range", `The file has ${size} bytes.`);
      }
      const { start, end } = range ?? { start: 0, end: size - 1 };
      const bytes = await store.media.read(name, start, end - start + 1);
      if (range !== undefined) reply.code(206).header("content-range", `bytes ${start}-${end}/${size}`);
      return reply.type(MEDIA_TYPES.get(extension) ?? "application/octet-stream").send(bytes);
    },
  );
}
