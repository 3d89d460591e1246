import { once } from "node:events";
import { createServer } from "node:http";
import { createHttpApi } from "./http-api";

let server;

async function apiOf(handler, timeoutMs = undefined) {
  server = createServer(handler).listen(0, "127.0.0.1");
  await once(server, "listening");
  return createHttpApi(`http://127.0.0.1:${server.address().port}/`, timeoutMs);
}

afterEach(() => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

test("a reply that stalls half way times out", async () => {
  const api = await apiOf((_, response) => response.write('{"items":'), 50);
  await expect(api.feed("token")).rejects.toMatchObject({ failure: "timedOut" });
});

test("a Wi-Fi sign-in page is never taken for a feed, a clip or a deletion", async () => {
  const api = await apiOf((_, response) => response.setHeader("content-type", "text/html").end("<h1>Log in</h1>"));
  for (const call of [() => api.feed("token"), () => api.media("/media/a.mp3"), () => api.deleteAccount("token")]) {
    await expect(call()).rejects.toMatchObject({ failure: "badReply" });
  }
});

test("a proxy's own 401 is not the backend's refusal", async () => {
  const api = await apiOf((_, response) => response.writeHead(401).end("Unauthorized"));
  await expect(api.refresh("token")).rejects.toMatchObject({ failure: "badReply", refusal: undefined });
});

test("a clip that is cut short is a failure", async () => {
  const api = await apiOf((_, response) => {
    response.writeHead(200, { "content-type": "audio/mpeg", "content-length": 100 });
    response.write("half", () => response.destroy());
  });
  await expect(api.media("/media/a.mp3")).rejects.toMatchObject({ failure: "unreachable" });
});

test("half a clip is a failure even where fetch reports none, as on Android", async () => {
  const api = await apiOf((_, response) => response.end());
  const headers = { "content-type": "audio/mpeg", "content-length": "100" };
  jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response("half", { headers }));
  await expect(api.media("/media/a.mp3")).rejects.toMatchObject({ failure: "unreachable" });
});

test("media is asked of the backend only, and without the token", async () => {
  const requests = [];
  const api = await apiOf((request, response) => {
    requests.push([request.url, request.headers.authorization]);
    response.setHeader("content-type", "audio/mpeg").end("sound");
  });
  await expect(api.media(`http://127.0.0.1:${server.address().port}/elsewhere.mp3`)).rejects.toMatchObject({
    failure: "badReply",
  });
  await api.media("/media/a.mp3");
  expect(requests).toEqual([["/media/a.mp3", undefined]]);
});
