import { resetPassword } from "@/server/auth/reset-password";
import { RATE_LIMITS } from "@/server/limits";
import { clientFor, PASSWORD } from "./support/client";
import { serve } from "./support/fixture";

const EMAIL = "dana@example.com";
const wrongPasswords = { fromOneAddress: 3, fromAllAddresses: 5, windowSeconds: 900 };
const behindProxy = { trustProxy: "loopback", rateLimits: { wrongPasswords } };

const attempt = ({ url }, address, password = "a wrong guess", email = EMAIL) =>
  clientFor(url, undefined, { "x-forwarded-for": address }).call("POST", "/auth/signin", { email, password });
const statuses = async (replies) => (await Promise.all(replies)).map(({ status }) => status).sort();
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test("a class of thirty behind one address gets in, each mistyping twice", async () => {
  const { stranger } = await serve({ rateLimits: RATE_LIMITS });
  const pupils = times(30, async (pupil) => {
    const email = `pupil${pupil}@example.com`;
    await stranger.signIn(email);
    for (const password of ["typo one", "typo two"]) await stranger.call("POST", "/auth/signin", { email, password });
    return stranger.call("POST", "/auth/signin", { email, password: PASSWORD });
  });
  expect(await statuses(pupils)).toEqual(times(30, () => 200));
});

test("guesses, even in parallel, are cut off for a while, without locking out the owner or a neighbour", async () => {
  const { server, clock, stranger } = await serve(behindProxy);
  await stranger.signIn(EMAIL);
  expect(await statuses(times(5, () => attempt(server, "192.0.2.1")))).toEqual([401, 401, 401, 429, 429]);

  const blocked = await attempt(server, "192.0.2.1", PASSWORD);
  expect(blocked.body).toEqual({ code: "rate_limited", message: "Too many attempts. Try again in 15 minutes." });
  expect(blocked.headers.get("retry-after")).toBe("900");
  expect((await attempt(server, "192.0.2.2", PASSWORD)).status).toBe(200);
  expect((await attempt(server, "192.0.2.1", PASSWORD, "neighbour@example.com")).status).toBe(200);
  clock.advance(900);
  expect((await attempt(server, "192.0.2.1", PASSWORD)).status).toBe(200);
});

test("guesses are counted across addresses and processes, until a reset", async () => {
  const { server, store, stranger } = await serve(behindProxy);
  const { server: other } = await serve({ ...behindProxy, database: server.database });
  await stranger.signIn(EMAIL);
  const seen = [];
  for (let n = 0; n < 6; n++) seen.push((await attempt(n % 2 ? server : other, `192.0.2.${n}`)).status);
  expect(seen).toEqual([401, 401, 401, 401, 401, 429]);
  await resetPassword(store, EMAIL, "a new password");
  expect((await attempt(other, "192.0.2.1", "a new password")).status).toBe(200);
});

test("one address has a limit of its own, which a forged header does not lift", async () => {
  const { server } = await serve({ rateLimits: { authPerMinute: 2 } });
  const replies = await Promise.all(times(3, (n) => attempt(server, `192.0.2.${n}`, "short", `${n}@example.com`)));
  expect(replies.map(({ code }) => code).sort()).toEqual(["password_too_short", "password_too_short", "rate_limited"]);
});
