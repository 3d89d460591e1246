/** Contents by URI. A directory has none. */
export const disk = new Map();

export const Paths = { document: "file:///documents", cache: "file:///cache", availableDiskSpace: 2 ** 34 };

class Place {
  uri;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }

  get exists() {
    return disk.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of disk.keys()) if (uri === this.uri || uri.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));
const isDirectory = (uri) => uri === Paths.document || uri === Paths.cache || disk.has(uri);

export class Directory extends Place {
  create() {
    for (let uri = this.uri; !isDirectory(uri); uri = parentOf(uri)) disk.set(uri, undefined);
  }
}

export class File extends Place {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  write(contents) {
    if (!isDirectory(parentOf(this.uri))) throw new Error(`The folder of ${this.uri} does not exist`);
    disk.set(this.uri, contents);
  }

  async move(destination) {
    destination.write(disk.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
}
