import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { resetPassword } from "@/server/auth/reset-password";
import { LIFETIMES } from "@/server/limits";
import { clientFor, PASSWORD } from "./support/client";
import { everyRow } from "./support/database";
import { serve } from "./support/fixture";
import { everyKindOfRow } from "./support/ops";

const EMAIL = "dana@example.com";
const poll = (url, { accessToken }) => clientFor(url, accessToken).call("GET", "/feed");

describe("signing in", () => {
  test("makes an account for a new email, and finds it whatever the case and spacing", async () => {
    const { stranger } = await serve();
    const first = await stranger.signIn(EMAIL);
    expect(first.created).toBe(true);
    expect(await stranger.signIn("  Dana@Example.COM ")).toMatchObject({ created: false, userId: first.userId });
  });

  test("refuses a short password for a new email, and says how to make an account", async () => {
    const { stranger } = await serve();
    const reply = await stranger.call("POST", "/auth/signin", { email: EMAIL, password: "1234567" });
    expect(reply).toMatchObject({
      status: 400,
      code: "password_too_short",
      body: { message: expect.stringContaining("8 characters") },
    });
    expect((await stranger.signIn(EMAIL, "12345678")).created).toBe(true);
  });

  test.each(["short", "a long wrong password"])("refuses the wrong password %j", async (password) => {
    const { stranger } = await serve();
    await stranger.signIn(EMAIL);
    expect(await stranger.call("POST", "/auth/signin", { email: EMAIL, password })).toMatchObject({
      status: 401,
      code: "wrong_password",
    });
  });

  test("takes a password however the keyboard composed it", async () => {
    const { stranger } = await serve();
    await stranger.signIn(EMAIL, "caf\u00e9 au lait");
    expect((await stranger.signIn(EMAIL, "cafe\u0301 au lait")).created).toBe(false);
  });

  test("makes one account when two devices sign in at once", async () => {
    const { stranger } = await serve();
    const [a, b] = await Promise.all([stranger.signIn(EMAIL), stranger.signIn(EMAIL)]);
    expect(a.userId).toBe(b.userId);
    expect([a.created, b.created].sort()).toEqual([false, true]);
  });

  test("stores the password under Argon2id, and no token as it was given", async () => {
    const { server, stranger } = await serve();
    const { refreshToken } = await stranger.signIn(EMAIL);
    const successor = (await stranger.refresh(refreshToken)).body.refreshToken;
    const stored = JSON.stringify(await everyRow(server.database));
    expect(stored).toContain("$argon2id$");
    for (const secret of [PASSWORD, refreshToken.slice(-43), successor.slice(-43)])
      expect(stored).not.toContain(secret);
  });
});

describe("a session", () => {
  test("is renewed once its access token has expired", async () => {
    const { server, clock, learner } = await serve();
    clock.advance(LIFETIMES.accessSeconds - 1);
    expect((await poll(server.url, learner)).status).toBe(200);
    clock.advance(1);
    expect((await poll(server.url, learner)).code).toBe("token_expired");
    const { body } = await learner.refresh(learner.refreshToken);
    expect(body.userId).toBe(learner.userId);
    expect((await poll(server.url, body)).status).toBe(200);
  });

  test("keeps a refresh token good until its successor is first used", async () => {
    const { learner } = await serve();
    const second = (await learner.refresh(learner.refreshToken)).body.refreshToken;
    expect(second).not.toBe(learner.refreshToken);
    expect((await learner.refresh(learner.refreshToken)).status).toBe(200);
    const third = (await learner.refresh(second)).body.refreshToken;
    expect(await learner.refresh(learner.refreshToken)).toMatchObject({ status: 401, code: "session_ended" });
    expect((await learner.refresh(third)).status).toBe(200);
  });

  test("lasts while it is used, and ends when left idle", async () => {
    const { clock, learner } = await serve({ lifetimes: { refreshSeconds: 100 } });
    let token = learner.refreshToken;
    for (let use = 0; use < 3; use++) {
      clock.advance(99);
      token = (await learner.refresh(token)).body.refreshToken;
    }
    clock.advance(100);
    expect((await learner.refresh(token)).code).toBe("session_ended");
  });

  test("ends at sign-out, on that device alone", async () => {
    const { server, stranger } = await serve();
    const [phone, tablet] = [await stranger.signIn(EMAIL), await stranger.signIn(EMAIL)];
    const signOut = () => stranger.call("POST", "/auth/signout", { refreshToken: phone.refreshToken });
    expect([(await signOut()).status, (await signOut()).status]).toEqual([204, 204]);
    expect((await poll(server.url, phone)).code).toBe("session_ended");
    expect((await stranger.refresh(phone.refreshToken)).code).toBe("session_ended");
    expect((await poll(server.url, tablet)).status).toBe(200);
  });

  test("cannot be renewed or ended by someone who knows only its id", async () => {
    const { server, learner, stranger } = await serve();
    const refreshToken = learner.refreshToken.slice(0, -43) + "A".repeat(43);
    expect((await stranger.refresh(refreshToken)).status).toBe(401);
    await stranger.call("POST", "/auth/signout", { refreshToken });
    expect((await poll(server.url, learner)).status).toBe(200);
  });

  test("ends on every device when the password is reset", async () => {
    const { server, store, learner, stranger } = await serve();
    const devices = [await stranger.signIn(EMAIL), await stranger.signIn(EMAIL)];
    await resetPassword(store, " DANA@example.com", "a new password");
    for (const device of devices) {
      expect((await poll(server.url, device)).code).toBe("session_ended");
      expect((await stranger.refresh(device.refreshToken)).code).toBe("session_ended");
    }
    await expect(stranger.signIn(EMAIL)).rejects.toThrow("wrong_password");
    expect((await stranger.signIn(EMAIL, "a new password")).userId).toBe(devices[0].userId);
    expect((await poll(server.url, learner)).status).toBe(200);
  });

  test("is not opened by a password that was reset while it was being checked", async () => {
    const { server, store, stranger } = await serve();
    await stranger.signIn(EMAIL);
    jest
      .spyOn(store.passwordAttempts, "forgive")
      .mockImplementationOnce(() => resetPassword(store, EMAIL, "a new password"));
    await expect(clientFor(server.url).signIn(EMAIL)).rejects.toThrow("wrong_password");
  });
});

describe("deleting an account", () => {
  test("leaves nothing of the learner in any table or file, and everything of the others", async () => {
    const { server, learner, stranger } = await serve({ rateLimits: {} });
    await learner.sync(everyKindOfRow(learner.userId));
    const before = await everyRow(server.database);

    const { accessToken, userId } = await stranger.signIn(EMAIL);
    const dana = clientFor(server.url, accessToken);
    await dana.sync(everyKindOfRow(userId));
    await stranger.call("POST", "/auth/signin", { email: EMAIL, password: "a wrong guess" });
    expect((await dana.call("DELETE", "/me")).status).toBe(204);

    const after = await everyRow(server.database);
    expect(after).toEqual({ ...before, closed_accounts: [{ digest: expect.stringMatching(/^[\da-f]{64}$/) }] });
    // Last, since closing a file drops this process's SQLite locks on it.
    for (const file of readdirSync(server.database.dataDir)) {
      const bytes = readFileSync(path.join(server.database.dataDir, file));
      expect([file, bytes.includes(EMAIL), bytes.includes(userId)]).toEqual([file, false, false]);
    }
  });

  test("tells every old token so, and frees the email for a new, empty account", async () => {
    const { server, clock, stranger } = await serve();
    const [phone, tablet] = [await stranger.signIn(EMAIL), await stranger.signIn(EMAIL)];
    await clientFor(server.url, phone.accessToken).sync(everyKindOfRow(phone.userId));
    await clientFor(server.url, phone.accessToken).call("DELETE", "/me");

    const again = await stranger.signIn(EMAIL, "another password");
    expect(again.created).toBe(true);
    expect(again.userId).not.toBe(phone.userId);
    expect(await clientFor(server.url, again.accessToken).history()).toEqual([]);
    expect(await poll(server.url, tablet)).toMatchObject({ status: 401, code: "account_deleted" });
    clock.advance(LIFETIMES.refreshSeconds * 2);
    expect(await stranger.refresh(tablet.refreshToken)).toMatchObject({ status: 401, code: "account_deleted" });
  });

  test("leaves no rows from syncs that were in flight", async () => {
    const { server, learner } = await serve();
    const sync = () => learner.call("POST", "/sync", everyKindOfRow(learner.userId));
    const replies = await Promise.all([sync(), sync(), learner.call("DELETE", "/me"), sync(), sync(), sync()]);
    for (const { status } of replies) expect([200, 204, 401]).toContain(status);
    expect(await everyRow(server.database)).toMatchObject({ learners: [], learner_rows: [], history_marks: [] });
  });
});
