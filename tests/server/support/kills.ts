import { setTimeout as sleep } from "node:timers/promises";
import type { StoreOptions } from "@/server/store";
import { clientFor, type Client } from "./client";
import type { Program } from "./command";
import { reviews } from "./ops";

const DEVICES = 4;
const OPS_PER_SYNC = 20;

function countDown(count: number, then: () => void): () => void {
  return () => {
    if (--count === 0) then();
  };
}

/** Kills the server again and again while devices are syncing, then looks for every op that it acknowledged. */
export async function killDuringSyncs(program: Program, database: StoreOptions, kills: number) {
  let server = await program.serve(database);
  const { accessToken } = await clientFor(server.url).signIn("learner@example.com");
  const acknowledged: string[] = [];
  const cursors: (string | undefined)[] = [];
  let restarts = 0;
  let whenSynced: () => void;

  async function syncOnce(client: Client, device: number): Promise<void> {
    const reply = await client.sync(reviews(OPS_PER_SYNC), cursors[device]);
    acknowledged.push(...reply.accepted);
    cursors[device] = reply.cursor;
    if (reply.restarted) restarts++;
    whenSynced();
  }

  async function syncUntilCutOff(client: Client, device: number): Promise<unknown> {
    try {
      for (;;) await syncOnce(client, device);
    } catch (error) {
      return error;
    }
  }

  try {
    for (let kill = 0; kill < kills; kill++) {
      const client = clientFor(server.url, accessToken);
      const enough = new Promise<void>((resolve) => (whenSynced = countDown(DEVICES + (kill % 7), resolve)));
      const devices = Array.from({ length: DEVICES }, (_, device) => syncUntilCutOff(client, device));
      // Kill at a different point of the next syncs each time.
      await Promise.race([enough, ...devices]);
      await sleep(kill % 5);
      await server.stop("SIGKILL");
      // fetch fails with a TypeError when its connection goes. Anything else is the server's fault.
      const fault = ((await Promise.all(devices)) as Error[]).find(({ name }) => name !== "TypeError");
      if (fault !== undefined) throw fault;
      server = await program.serve(database);
    }
    const stored = new Set((await clientFor(server.url, accessToken).history()).map(({ id }) => id));
    return {
      acknowledged: acknowledged.length,
      found: acknowledged.filter((id) => stored.has(id)).length,
      halfStoredSyncs: stored.size % OPS_PER_SYNC !== 0,
      restarts,
    };
  } finally {
    await server.stop();
  }
}
