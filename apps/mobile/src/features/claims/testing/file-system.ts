/** Stands in for expo-file-system. Like the real one, its `File` is not an instance of `Blob`. */
export const files = new Map<string, Uint8Array>();

export const Paths = { document: 'file:///app/documents' };

export class File {
  uri: string;
  type = 'image/jpeg';

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return files.has(this.uri);
  }
  create() {
    files.set(this.uri, new Uint8Array());
  }
  write(bytes: Uint8Array) {
    files.set(this.uri, bytes);
  }
  delete() {
    files.delete(this.uri);
  }
  async bytes() {
    const bytes = files.get(this.uri);
    if (!bytes) throw new Error(`No file at ${this.uri}`);
    return bytes;
  }
  async arrayBuffer() {
    return (await this.bytes()).buffer;
  }
}
