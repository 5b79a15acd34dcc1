/**
 * An in-memory expo-file-system that enforces the stricter of the two native implementations:
 * Android's URI syntax, iOS's refusal to open a missing file, and no implicit parent directories.
 */

export const DOCUMENT_URI = 'file:///app/Documents/';
export const CACHE_URI = 'file:///app/Library/Caches/';

export const disk = {
  /** Keyed by decoded path. */
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  freeBytes: 0,
  /** Thrown by every write and copy while set. */
  writeError: null as Error | null,
};

function toPath(uri: string): string {
  if (/[\s[\]|^#?]/.test(uri)) throw new Error(`Illegal character in uri ${uri}`);
  return decodeURIComponent(uri.slice('file://'.length)).replace(/\/$/, '');
}

function toUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function createDirectories(path: string): void {
  for (let current = path; current; current = getParentPath(current)) disk.directories.add(current);
}

export function resetDisk(): void {
  disk.files.clear();
  disk.directories.clear();
  disk.freeBytes = 1024 ** 3;
  disk.writeError = null;
  createDirectories(toPath(DOCUMENT_URI));
  createDirectories(toPath(CACHE_URI));
}

/** Returns `uri`. */
export function addFile(uri: string, bytes: Uint8Array = Uint8Array.of(1)): string {
  createDirectories(getParentPath(toPath(uri)));
  disk.files.set(toPath(uri), bytes);
  return uri;
}

export function listFilePaths(): string[] {
  return [...disk.files.keys()];
}

abstract class Entry {
  readonly path: string;

  constructor(root: string | Entry, ...names: string[]) {
    this.path = [typeof root === 'string' ? toPath(root) : root.path, ...names].join('/');
  }

  abstract get exists(): boolean;

  get name(): string {
    return this.path.slice(this.path.lastIndexOf('/') + 1);
  }

  delete(): void {
    if (!this.exists) throw new Error(`path ${this.path} does not exist`);
    for (const entries of [disk.files, disk.directories]) {
      for (const path of [...entries.keys()]) {
        if (`${path}/`.startsWith(`${this.path}/`)) entries.delete(path);
      }
    }
  }
}

class FileHandle {
  offset = 0;

  constructor(private readonly file: File) {}

  readBytes(byteCount: number): Uint8Array {
    const bytes = this.file.bytesSync().slice(this.offset, this.offset + byteCount);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    if (disk.writeError) throw disk.writeError;
    disk.files.set(this.file.path, new Uint8Array(Buffer.concat([this.file.bytesSync(), bytes])));
  }

  close(): void {}
}

export class File extends Entry {
  get uri(): string {
    return toUri(this.path);
  }

  get exists(): boolean {
    return disk.files.has(this.path);
  }

  get size(): number {
    return disk.files.get(this.path)?.length ?? 0;
  }

  bytesSync(): Uint8Array {
    const bytes = disk.files.get(this.path);
    if (!bytes) throw new Error(`path ${this.path} does not exist`);
    return bytes;
  }

  async bytes(): Promise<Uint8Array> {
    return this.bytesSync();
  }

  async base64(): Promise<string> {
    return Buffer.from(this.bytesSync()).toString('base64');
  }

  create(options: { intermediates?: boolean; overwrite?: boolean } = {}): void {
    if (this.exists && !options.overwrite) throw new Error(`path ${this.path} exists`);
    if (options.intermediates) createDirectories(getParentPath(this.path));
    if (!disk.directories.has(getParentPath(this.path))) {
      throw new Error(`The parent of path ${this.path} does not exist`);
    }
    disk.files.set(this.path, new Uint8Array());
  }

  open(): FileHandle {
    this.bytesSync();
    return new FileHandle(this);
  }

  async copy(target: File): Promise<void> {
    if (disk.writeError) throw disk.writeError;
    target.create();
    disk.files.set(target.path, this.bytesSync());
  }

  async move(target: File): Promise<void> {
    await this.copy(target);
    this.delete();
  }
}

export class Directory extends Entry {
  get uri(): string {
    return `${toUri(this.path)}/`;
  }

  get exists(): boolean {
    return disk.directories.has(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(toUri(getParentPath(this.path)));
  }

  create(options: { idempotent?: boolean } = {}): void {
    if (this.exists && !options.idempotent) throw new Error(`path ${this.path} exists`);
    createDirectories(this.path);
  }

  list(): (File | Directory)[] {
    if (!this.exists) throw new Error(`path ${this.path} does not exist`);
    const isChild = (path: string): boolean => getParentPath(path) === this.path;
    return [
      ...[...disk.directories].filter(isChild).map((path) => new Directory(toUri(path))),
      ...[...disk.files.keys()].filter(isChild).map((path) => new File(toUri(path))),
    ];
  }
}

/** The factory result for `jest.mock('expo-file-system')`. */
export const fileSystemModule = {
  File,
  Directory,
  FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
  Paths: {
    document: new Directory(DOCUMENT_URI),
    cache: new Directory(CACHE_URI),
    get availableDiskSpace(): number {
      return disk.freeBytes;
    },
  },
};
