import type { Catch, CatchInput } from '@petri/contract/catches';
import type { Refusal } from './draftFormat';

/** The part of AsyncStorage that drafts need. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Named locks that hold across everything that shares the store, which on the web is every tab. */
export interface Locks {
  run<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  isHeld(name: string): Promise<boolean>;
}

/** The server, as one account. */
export interface CatchServer {
  /** Uploads a photo file of this device and gives its key. */
  upload(file: string): Promise<string>;
  save(id: string, input: CatchInput): Promise<Catch>;
  read(id: string): Promise<Catch>;
  remove(id: string): Promise<void>;
}

/** What a port throws when sending again would not help. */
export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

export type CatchChange = { type: 'published'; item: Catch } | { type: 'deleted'; id: string };
