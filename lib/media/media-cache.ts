import type { Api } from "@/lib/api/api";

/** Where downloaded files are kept. `write` is all or nothing, and `open` gives a URI to play or show. */
export interface MediaFiles {
  list(): Promise<string[]>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  open(name: string): Promise<string>;
  remove(name: string): Promise<void>;
}

/** A file is named by its content's hash, so the name alone identifies it. */
const fileNameOf = (url: string) => url.slice(url.lastIndexOf("/") + 1);

export class MediaCache {
  private readonly stored: Promise<Set<string>>;
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly uris = new Map<string, string>();

  constructor(
    private readonly api: Pick<Api, "media">,
    private readonly files: MediaFiles,
  ) {
    this.stored = files.list().then((names) => new Set(names));
  }

  /** Whether the file is on the phone, whole. */
  async has(url: string): Promise<boolean> {
    return (await this.stored).has(fileNameOf(url));
  }

  /** The URI of a file that `open` has given before, for a tap that must not wait. */
  opened(url: string): string | undefined {
    return this.uris.get(url);
  }

  /** A local URI for the file, which is downloaded first if need be. Rejects when it cannot be had. */
  async open(url: string): Promise<string> {
    const known = this.uris.get(url);
    if (known !== undefined) return known;
    await this.download(url);
    const uri = await this.files.open(fileNameOf(url));
    this.uris.set(url, uri);
    return uri;
  }

  async download(url: string): Promise<void> {
    const stored = await this.stored;
    const name = fileNameOf(url);
    if (stored.has(name)) return;
    const download =
      this.downloads.get(name) ??
      this.api
        .media(url)
        .then((bytes) => this.files.write(name, bytes))
        .then(() => void stored.add(name))
        .finally(() => this.downloads.delete(name));
    this.downloads.set(name, download);
    return download;
  }
}
