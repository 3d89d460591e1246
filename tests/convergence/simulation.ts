import { exchangeChanges } from "@/lib/sync/exchange";
import type { TestServer } from "../support/test-server";
import { Dice } from "./dice";
import { BadNetwork, linkThrough, sender, type Link } from "./network";
import { Phone } from "./phone";
import { Study } from "./study";
import { expectConverged } from "./verdict";

const DAY_MS = 86_400_000;
const STEPS = 40;

/** One seeded run of three phones against the real server. Throws if a promise of sync is broken. */
export async function simulate(server: TestServer, seed: number): Promise<{ reviews: number; crashes: number }> {
  const dice = new Dice(seed);
  const { userId, accessToken } = await server.signUp();
  const send = sender(server, accessToken);
  const network = new BadNetwork(send, dice);
  const study = new Study(dice);

  let time = Date.UTC(2027, 0, 4);
  async function newPhone() {
    const skew = dice.pick([0, dice.below(600_000), dice.below(30 * DAY_MS)]);
    const phone = new Phone({ userId, now: () => new Date(time + skew), newId: () => dice.uuid() });
    await phone.start();
    return phone;
  }
  const phones = [await newPhone(), await newPhone(), await newPhone()];
  const syncing = new Set<Phone>();

  async function step(): Promise<void> {
    time += dice.pick([0, 1, 60_000, DAY_MS, 3 * DAY_MS]);
    const phone = dice.pick(phones);
    if (dice.chance(8)) phone.crashAfter(dice.below(40));
    if (dice.chance(15)) await network.deliverStray();
    if (syncing.has(phone) || dice.chance(65)) return study.act(phone);

    syncing.add(phone);
    await study.survive(phone, () => exchangeChanges(phone.db, network.link(step)));
    syncing.delete(phone);
  }
  for (let count = 0; count < STEPS; count++) await step();

  phones.push(await newPhone());
  await settle(phones, linkThrough(send), network);
  await expectConverged(phones, study);
  for (const phone of phones) phone.disk.close();
  return { reviews: study.reviewed.size, crashes: study.crashes };
}

async function settle(phones: Phone[], link: Link, network: BadNetwork): Promise<void> {
  for (const phone of phones) {
    await phone.start();
    await exchangeChanges(phone.db, link);
  }
  while (await network.deliverStray());
  for (const phone of phones) await exchangeChanges(phone.db, link);
}
