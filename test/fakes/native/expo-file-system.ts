// Files by URI. As on a phone, `write` is synchronous and needs its folder, and reading a missing file rejects.

export const files = new Map();
const folders = new Set(['file:///cache/', 'file:///documents/']);

const uriOf = ([base, name]) => (name ? `${base.uri}${encodeURIComponent(name)}` : base);

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts).replace(/\/?$/, '/');
  }

  get exists() {
    return folders.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error('Unable to create file or directory: it already exists');
    folders.add(this.uri);
  }

  delete() {
    if (!folders.delete(this.uri)) throw new Error('Unable to delete file or directory: it does not exist');
    [...files.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => files.delete(uri));
  }
}

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  get name() {
    return decodeURIComponent(this.uri).split('/').pop();
  }

  get size() {
    return files.get(this.uri)?.length ?? null;
  }

  async bytes() {
    if (!files.has(this.uri)) throw new Error('No such file or directory');
    return new Uint8Array(files.get(this.uri));
  }

  write(text, { append = false } = {}) {
    if (!folders.has(this.uri.replace(/[^/]+$/, ''))) throw new Error('No such file or directory');
    files.set(this.uri, Buffer.concat([...(append ? [files.get(this.uri)] : []), Buffer.from(text)]));
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error('Unable to delete file or directory: it does not exist');
  }
}

export const Paths = {
  cache: new Directory('file:///cache/'),
  document: new Directory('file:///documents/'),
  availableDiskSpace: 20e9,
};
