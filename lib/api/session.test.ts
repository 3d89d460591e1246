import { ApiError } from "./api";
import { MemoryApi } from "./memory-api";
import { Session } from "./session";

async function signedIn() {
  const api = new MemoryApi();
  const tokens = await api.signIn({ email: "dana@example.com", password: "anything" });
  const listener = { storeTokens: jest.fn(async () => {}), onEnd: jest.fn() };
  const session = new Session(api, tokens, listener);
  return { api, tokens, listener, poll: () => session.call((api, token) => api.feed(token)) };
}

test("an expired session is refreshed silently, once for all the calls that met it", async () => {
  const { api, listener, poll } = await signedIn();
  api.expireAccessTokens();
  api.delayMs = 2;
  await Promise.all([poll(), poll(), poll()]);
  expect(listener.storeTokens).toHaveBeenCalledTimes(1);
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test("a refused refresh ends the session", async () => {
  const { api, listener, poll } = await signedIn();
  api.endSessions();
  await expect(poll()).rejects.toMatchObject({ refusal: { status: 401 } });
  expect(listener.onEnd.mock.calls).toEqual([["expired"]]);
});

test.each([
  new ApiError("unreachable", "offline"),
  new ApiError("timedOut", "slow"),
  new ApiError("badReply", "a proxy's own 401 page"),
  new ApiError("refused", "down", { status: 503, code: "unavailable" }),
  new ApiError("refused", "busy", { status: 429, code: "rate_limited" }),
])("a refresh that fails with %s signs nobody out", async (failure) => {
  const { api, listener, poll } = await signedIn();
  api.expireAccessTokens();
  jest.spyOn(api, "refresh").mockRejectedValueOnce(failure);
  await expect(poll()).rejects.toBe(failure);
  await expect(poll()).resolves.toMatchObject({ hasMore: false });
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test("a new token is not used until it is stored", async () => {
  const { api, tokens, listener, poll } = await signedIn();
  api.expireAccessTokens();
  listener.storeTokens.mockRejectedValueOnce(new Error("keychain locked"));
  const refresh = jest.spyOn(api, "refresh");
  await expect(poll()).rejects.toThrow("keychain locked");
  await poll();
  expect(refresh.mock.calls).toEqual([[tokens.refreshToken], [tokens.refreshToken]]);
});

test("an account deleted elsewhere is told apart from an expired session", async () => {
  const { api, tokens, listener, poll } = await signedIn();
  await api.deleteAccount(tokens.accessToken);
  await expect(poll()).rejects.toMatchObject({ refusal: { code: "account_deleted" } });
  expect(listener.onEnd.mock.calls).toEqual([["accountDeleted"]]);
});
