/** The content of each file, by its URI. */
export const fileContents = new Map();

/** An in-memory replacement for the part of expo-file-system that stores images. */
export const fileSystemMock = {
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }

    create() {
      fileContents.set(this.uri, new Uint8Array());
    }

    write(bytes) {
      fileContents.set(this.uri, bytes);
    }

    async move(destination, { overwrite = false } = {}) {
      if (fileContents.has(destination.uri) && !overwrite) {
        throw new Error(`${destination.uri} already exists`);
      }
      fileContents.set(destination.uri, fileContents.get(this.uri));
      this.delete();
    }

    delete() {
      fileContents.delete(this.uri);
    }
  },
  Directory: class {
    constructor(...segments) {
      const prefix = `${segments.join('/')}/`;
      this.entries = [...fileContents.keys()]
        .filter((uri) => uri.startsWith(prefix))
        .map((uri) => ({ name: uri.slice(prefix.length) }));
      this.exists = this.entries.length > 0;
    }

    list() {
      if (!this.exists) {
        throw new Error('The directory does not exist');
      }
      return this.entries;
    }
  },
};
