import { startTestServer, type TestServer, type TestServerOptions } from "../../support/test-server";
import { clientFor } from "./client";

const cleanUps: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** Runs when the current test ends, the last one given first. */
export function afterTest(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

export async function learnerOn(server: TestServer, email?: string) {
  const session = await server.signUp(email);
  return { ...session, ...clientFor(server.url, session.accessToken) };
}

/** A server for one test, with a clock that the test may set, a learner, and a caller with no token. */
export async function serve(options: TestServerOptions = {}) {
  const clock = {
    time: new Date("2027-03-01T12:00:00Z"),
    advance: (seconds: number) => void (clock.time = new Date(+clock.time + seconds * 1000)),
  };
  const server = await startTestServer({ now: () => clock.time, ...options });
  afterTest(() => server.close());
  return { server, clock, store: server.store, learner: await learnerOn(server), stranger: clientFor(server.url) };
}
