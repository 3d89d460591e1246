import type { Api } from "@/lib/api/api";

/** Where downloaded files are kept. */
export interface MediaFiles {
  has(name: string): Promise<boolean>;
  /** All or nothing. */
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A URI to play or show, until it is released. Undefined when the file is not there. */
  open(name: string): Promise<string | undefined>;
  release(uri: string): void;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
  freeBytes(): Promise<number>;
}

/** Decides what stays. That depends on who is signed in, while the files are shared. */
export interface MediaKeeper {
  noteUse(urls: readonly string[]): Promise<void>;
  /** Runs a write, making room for it if the disk is full. */
  withRoom(write: () => Promise<void>): Promise<void>;
}

/** In a browser each open file holds a blob. This is several articles' worth. */
export const MAX_OPEN_FILES = 1000;

/** A file is named by its content's hash, so the name alone identifies it. */
const fileNameOf = (url: string) => url.slice(url.lastIndexOf("/") + 1);

/** Calls for one key that overlap share one run. */
function shared<Result>(running: Map<string, Promise<Result>>, key: string, work: () => Promise<Result>) {
  const result = running.get(key) ?? work().finally(() => running.delete(key));
  running.set(key, result);
  return result;
}

/** Never lists its files, so that a launch costs the same however many there are. */
export class MediaCache {
  keeper: MediaKeeper | undefined;

  private readonly seen = new Set<string>();
  private readonly repaired = new Set<string>();
  /** The least recently used comes first. */
  private readonly uris = new Map<string, string>();
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly openings = new Map<string, Promise<string>>();
  private readonly listeners = new Set<(url: string) => void>();

  constructor(
    private readonly api: Pick<Api, "media">,
    private readonly files: MediaFiles,
  ) {}

  /** Whether the file is on the phone, whole. */
  async has(url: string): Promise<boolean> {
    if (!this.seen.has(url) && (await this.files.has(fileNameOf(url)))) this.seen.add(url);
    return this.seen.has(url);
  }

  /** The URI of a file that `open` has given lately, for a tap that must not wait. */
  opened(url: string): string | undefined {
    const uri = this.uris.get(url);
    if (uri !== undefined && this.uris.delete(url)) this.uris.set(url, uri);
    return uri;
  }

  /** A local URI for the file, which is downloaded first if need be. Rejects when it cannot be had. */
  async open(url: string): Promise<string> {
    return this.opened(url) ?? shared(this.openings, url, () => this.openFile(url));
  }

  /** For a caller that has told the keeper of the file's use. */
  download(url: string): Promise<void> {
    return shared(this.downloads, url, async () => {
      const bytes = await this.api.media(url);
      const write = () => this.files.write(fileNameOf(url), bytes);
      await (this.keeper?.withRoom(write) ?? write());
      this.seen.add(url);
      this.close(url);
      this.listeners.forEach((listener) => listener(url));
    });
  }

  /**
   * For a file that would not play or show. It is fetched again, once, since the published file may itself be at fault.
   * The stored copy stays until the new one is whole.
   */
  async repair(url: string): Promise<void> {
    if (this.repaired.has(url)) return;
    this.close(url);
    await this.download(url);
    this.repaired.add(url);
  }

  onStored(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async remove(url: string): Promise<void> {
    await this.files.remove(fileNameOf(url));
    this.seen.delete(url);
    this.close(url);
  }

  async removeAll(): Promise<void> {
    await Promise.allSettled(this.downloads.values());
    await this.files.removeAll();
    this.seen.clear();
    [...this.uris.keys()].forEach((url) => this.close(url));
  }

  freeBytes(): Promise<number> {
    return this.files.freeBytes();
  }

  private async openFile(url: string): Promise<string> {
    const name = fileNameOf(url);
    let uri = await this.files.open(name);
    if (uri === undefined) {
      this.seen.delete(url);
      await Promise.all([this.download(url), this.keeper?.noteUse([url])]);
      uri = await this.files.open(name);
    }
    if (uri === undefined) throw new Error(`${name} could not be stored`);

    this.uris.set(url, uri);
    const [oldest] = this.uris.keys();
    if (this.uris.size > MAX_OPEN_FILES && oldest !== undefined) this.close(oldest);
    return uri;
  }

  private close(url: string): void {
    const uri = this.uris.get(url);
    if (uri !== undefined) this.files.release(uri);
    this.uris.delete(url);
  }
}
