import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterTest, serve } from "./support/fixture";

const HASH = "0123456789abcdef0123456789abcdef";
const SCRIPT = `/_expo/static/js/web/entry-${HASH}.js`;
const FONT = `/assets/node_modules/@fonts/serif.${HASH}.ttf`;
const INDEX = "<!doctype html><title>The app</title>";
const page = { accept: "text/html,*/*" };

async function serveBuild() {
  const folder = mkdtempSync(path.join(tmpdir(), "hebrew-learning-"));
  afterTest(() => rmSync(folder, { recursive: true }));
  const webRoot = path.join(folder, ".installed/web");
  const files = {
    "/index.html": INDEX,
    "/sw.js": "",
    [SCRIPT]: "run();".repeat(500),
    [FONT]: "font",
    "/.env": "private",
    "/../beside.txt": "private",
  };
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(path.dirname(webRoot + name), { recursive: true });
    writeFileSync(webRoot + name, text);
  }
  const { server } = await serve({ webRoot });
  return (url, headers = {}, method = "GET") => server.app.inject({ url, headers, method });
}

test("every page of the app gets index.html, uncached and with its security headers", async () => {
  const get = await serveBuild();
  for (const url of ["/", "/sign-in", "/review?x=1", "/read/v1.2", `/read/a-${HASH}.js`, "/conjugations/%D7%90"]) {
    const { statusCode, body, headers } = await get(url, page);
    expect([url, statusCode, body, headers["cache-control"]]).toEqual([url, 200, INDEX, "no-cache"]);
    expect(headers["content-security-policy"]).toContain("frame-ancestors 'none'");
    expect(headers["x-content-type-options"]).toBe("nosniff");
  }
});

test("hashed files are cached for good and compressed; the service worker is not cached", async () => {
  const get = await serveBuild();
  expect((await get(SCRIPT, { "accept-encoding": "gzip" })).headers).toMatchObject({
    "content-encoding": "gzip",
    "cache-control": expect.stringContaining("immutable"),
  });
  expect((await get(FONT, page)).headers["cache-control"]).toContain("immutable");
  for (const url of ["/sw.js", "/index.html"]) expect((await get(url)).headers["cache-control"]).toBe("no-cache");
});

test("anything that is not a page gets a JSON 404", async () => {
  const get = await serveBuild();
  const replies = [
    await get("/review"),
    await get("/review", page, "POST"),
    await get(`/_expo/gone-${HASH}.js`, page),
    await get("/auth/nothing", page),
    await get("/media/abc.mp3", page),
  ];
  for (const reply of replies) {
    expect([reply.statusCode, reply.json().code, reply.headers["cache-control"]]).toEqual([
      404,
      "not_found",
      "no-store",
    ]);
  }
});

test.each(["/.env", "/..%2fbeside.txt", "/%2e%2e/beside.txt", "/%00", "/%", "//", "/assets", `/${"a".repeat(5000)}`])(
  "an odd path gives nothing away (%#)",
  async (url) => {
    const reply = await (await serveBuild())(url);
    expect(reply.statusCode).toBeLessThan(500);
    expect(reply.body).not.toMatch(/private|hebrew-learning-/);
  },
);
