import { serve } from "./support/fixture";

const bytes = Uint8Array.from({ length: 256 }, (_, n) => n);

async function serveClip() {
  const { server, store } = await serve();
  const [path] = await store.media.put([{ bytes, extension: "mp3" }]);
  return (headers = {}, method = "GET") => fetch(server.url + path, { headers, method });
}

test("files are named by their content, and found again by their recipe", async () => {
  const { store } = await serve();
  const urls = await store.media.put([
    { bytes, extension: "mp3", recipe: "say shalom" },
    { bytes: bytes.subarray(1), extension: ".WEBP" },
    { bytes, extension: "mp3", recipe: "say it again" },
  ]);
  expect(urls).toEqual([
    expect.stringMatching(/^\/media\/[\da-f]{32}\.mp3$/),
    expect.stringMatching(/\.webp$/),
    urls[0],
  ]);
  expect(await store.media.findByRecipe(["say it again", "never said"])).toEqual(new Map([["say it again", urls[0]]]));
  await expect(store.media.put([{ bytes, extension: "../x" }])).rejects.toThrow("not a file extension");
});

test("a file needs no token, and any cache may keep it for good", async () => {
  const get = await serveClip();
  const reply = await get();
  expect([...Buffer.from(await reply.arrayBuffer())]).toEqual([...bytes]);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    "content-type": "audio/mpeg",
    "cache-control": "public, max-age=31536000, immutable",
    "accept-ranges": "bytes",
  });
  expect((await get({ "if-none-match": reply.headers.get("etag") })).status).toBe(304);
  expect((await get({}, "HEAD")).headers.get("content-length")).toBe("256");
});

test.each([
  ["bytes=0-1", 206, 0, 1],
  ["bytes=250-", 206, 250, 255],
  ["bytes=-6", 206, 250, 255],
  ["bytes=100-9999", 206, 100, 255],
  ["bytes=-9999", 200, 0, 255],
  ["bytes=0-1,5-6", 200, 0, 255],
  ["lines=1-2", 200, 0, 255],
])("Range: %s gives %d", async (range, status, start, end) => {
  const reply = await (await serveClip())({ range });
  expect(reply.status).toBe(status);
  expect(reply.headers.get("content-range")).toBe(status === 206 ? `bytes ${start}-${end}/256` : null);
  expect([...Buffer.from(await reply.arrayBuffer())]).toEqual([...bytes.subarray(start, end + 1)]);
});

test("a range past the end and a missing file are refused, and not cached", async () => {
  const pastEnd = await (await serveClip())({ range: "bytes=256-" });
  expect([pastEnd.status, pastEnd.headers.get("content-range")]).toEqual([416, "bytes */256"]);
  const missing = await (await serve()).stranger.call("GET", "/media/abc.mp3");
  expect(missing.code).toBe("not_found");
  for (const { headers } of [pastEnd, missing]) expect(headers.get("cache-control")).toBe("no-store");
});
