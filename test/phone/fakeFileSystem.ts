import type { Directory, File } from 'expo-file-system';

/** Acts as expo-file-system 57 does (FileSystemPath.swift, FileSystemFile.swift and .kt). */
export function createFakeFileSystem() {
  const disk = { files: new Map<string, Uint8Array>(), isFull: false, isLocked: false };

  class FakeFile {
    uri: string;

    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('');
    }

    get exists() {
      return disk.files.has(this.uri);
    }

    get size() {
      return disk.files.get(this.uri)?.length ?? 0;
    }

    async bytes() {
      const bytes = disk.files.get(this.uri);
      if (!bytes || disk.isLocked) throw new Error(`Unable to read ${this.uri}`);
      return bytes;
    }

    /** Synchronous, so it throws rather than rejects. */
    write(content: string | Uint8Array) {
      if (disk.isFull) throw new Error('No space left on device');
      disk.files.set(this.uri, Buffer.from(content));
    }

    async move(target: FakeFile, { overwrite = false } = {}) {
      if (overwrite) disk.files.delete(target.uri);
      if (target.exists) throw new Error(`${target.uri} already exists`);
      disk.files.set(target.uri, await this.bytes());
      disk.files.delete(this.uri);
      this.uri = target.uri;
    }
  }

  return {
    disk,
    FileClass: FakeFile as unknown as typeof File,
    directory: { uri: 'file:///app/' } as Directory,
  };
}
