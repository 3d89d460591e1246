import { uniformIntDistribution, xoroshiro128plus, type RandomGenerator } from "pure-rand";
import { v4 as uuidV4 } from "uuid";

/** All of a run's chance, from one seed. */
export class Dice {
  private generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed).jump!();
  }

  below(limit: number): number {
    const [value, next] = uniformIntDistribution(0, limit - 1, this.generator);
    this.generator = next;
    return value;
  }

  chance(percent: number): boolean {
    return this.below(100) < percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)]!;
  }

  /** Removes one at random. */
  draw<Item>(items: Item[]): Item | undefined {
    return items.length === 0 ? undefined : items.splice(this.below(items.length), 1)[0];
  }

  uuid(): string {
    return uuidV4({ random: Uint8Array.from({ length: 16 }, () => this.below(256)) });
  }
}
