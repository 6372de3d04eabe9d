/** Where photo files live. Names are made by the server and hold only letters, digits, "-" and ".". */
export interface Storage {
  /** Writes the whole file durably, or nothing. */
  write(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | undefined>;
  /** Succeeds for a file that is not there. */
  remove(name: string): Promise<void>;
}
