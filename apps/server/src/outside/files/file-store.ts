export interface FileStore {
  write(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | null>;
  /** Removing a file that is not there succeeds. */
  remove(name: string): Promise<void>;
}
