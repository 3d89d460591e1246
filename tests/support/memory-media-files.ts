import type { MediaFiles } from "@/lib/media/media-cache";

/** A disk for tests, which holds `capacity` files. */
export class MemoryMediaFiles implements MediaFiles {
  readonly stored = new Map<string, Uint8Array>();
  readonly openUris = new Set<string>();
  capacity = Infinity;
  free = Infinity;
  lookups = 0;

  async has(name: string) {
    this.lookups++;
    return this.stored.has(name);
  }

  async write(name: string, bytes: Uint8Array) {
    if (this.stored.size >= this.capacity) throw new Error("ENOSPC: no space left on device");
    this.stored.set(name, bytes);
  }

  async open(name: string) {
    if (!this.stored.has(name)) return undefined;
    this.openUris.add(`file:///${name}`);
    return `file:///${name}`;
  }

  release(uri: string) {
    this.openUris.delete(uri);
  }

  async remove(name: string) {
    this.stored.delete(name);
  }

  async removeAll() {
    this.stored.clear();
  }

  async freeBytes() {
    return this.free;
  }
}
