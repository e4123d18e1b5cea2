/** The part of expo-file-system that the app uses, in memory. jest-expo's mock stores nothing. */
const textByUri = new Map<string, string>();

export const Paths = { cache: 'file:///cache' };

class Entry {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.listUris().forEach((uri) => textByUri.delete(uri));
  }

  private listUris() {
    return [...textByUri.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {}

export class File extends Entry {
  get size() {
    return Buffer.byteLength(textByUri.get(this.uri) ?? '');
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(text: string) {
    textByUri.set(this.uri, text);
  }

  async text() {
    return textByUri.get(this.uri);
  }
}
