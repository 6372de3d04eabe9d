import type { AccountShelf } from './accountShelf';
import { deliver } from './delivery';
import type { CatchContent, Draft } from './draftFormat';
import { Outbox, type Basis } from './outbox';
import type { CatchChange, CatchServer, Locks } from './ports';

/** The waits before the three retries of a round. Each is stretched by up to half, at random. */
const backoffMs = [2_000, 6_000, 18_000];

export type DraftStatus = 'draft' | 'uploading' | 'failed';
export type QueuedDraft = Draft & { status: DraftStatus };

export interface QueueState {
  drafts: QueuedDraft[];
  unreadable: number;
}

export interface QueuePorts {
  shelf: AccountShelf;
  locks: Locks;
  server: CatchServer;
  isOnline(): boolean;
  now(): number;
  random(): number;
  /** Calls back after a delay, and gives the way to cancel that. */
  schedule(callback: () => void, delayMs: number): () => void;
  onState(state: QueueState): void;
  announce(change: CatchChange): void;
  /** A draft has become `failed`. */
  onFailed(cause: unknown): void;
}

interface Round {
  failures: number;
  /** Infinite once the retries are spent. */
  dueAt: number;
}

/** Sends one account's drafts, oldest first and one at a time: draft → uploading → published or failed. */
export class UploadQueue {
  private readonly outbox: Outbox;
  private drafts = new Map<string, Draft>();
  private unreadable = 0;
  // Rounds are not stored, since each app start begins new ones.
  private readonly rounds = new Map<string, Round>();
  private activeId: string | null = null;
  private running = false;
  private cancelTimer: (() => void) | null = null;
  private stopped = false;

  constructor(private readonly ports: QueuePorts) {
    this.outbox = new Outbox(ports.shelf, ports.now, (id, draft) => {
      if (draft) this.drafts.set(id, draft);
      else this.drafts.delete(id);
      this.emit();
    });
  }

  /** Reads the stored drafts: at the start, and when another tab has written. */
  async load(): Promise<void> {
    await this.ports.locks.run(this.ports.shelf.prefix, async () => {
      const { drafts, unreadable } = await this.outbox.list();
      this.drafts = new Map(drafts.map((draft) => [draft.id, draft]));
      this.unreadable = unreadable;
    });
    this.emit();
    this.run();
  }

  /** Begins a new round for every draft that the server has not refused. */
  wake(): Promise<void> {
    this.rounds.clear();
    return this.load();
  }

  /** For good: the session has ended. */
  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  save(basis: Basis, content: CatchContent): Promise<void> {
    return this.afterAction(basis.id, this.outbox.save(basis, content));
  }

  remove(basis: Basis): Promise<void> {
    return this.afterAction(basis.id, this.outbox.remove(basis));
  }

  /** Takes back what waits: the edit of a published catch, or else the whole catch. */
  discard(basis: Basis): Promise<void> {
    const { published } = basis;
    if (!published) return this.remove(basis);
    return this.afterAction(basis.id, this.outbox.undoEdit({ ...basis, published }));
  }

  keepAfterRefusedDeletion(id: string): Promise<void> {
    return this.outbox.dropRefusedDeletion(id);
  }

  retry(id: string): Promise<void> {
    const cleared = this.outbox.update(id, (stored) =>
      stored?.refusal ? { ...stored, refusal: null } : stored,
    );
    return this.afterAction(id, cleared);
  }

  private async afterAction(id: string, action: Promise<unknown>): Promise<void> {
    await action;
    this.rounds.delete(id);
    this.emit();
    this.run();
  }

  private dueAt({ id, refusal }: Draft): number {
    return refusal ? Infinity : (this.rounds.get(id)?.dueAt ?? 0);
  }

  private statusOf(draft: Draft): DraftStatus {
    if (this.dueAt(draft) === Infinity) return 'failed';
    return draft.id === this.activeId ? 'uploading' : 'draft';
  }

  private emit(): void {
    if (this.stopped) return;
    const drafts = [...this.drafts.values()].map((draft) => ({ ...draft, status: this.statusOf(draft) }));
    this.ports.onState({ drafts, unreadable: this.unreadable });
  }

  private run(): void {
    this.cancelTimer?.();
    if (this.running || this.stopped || !this.ports.isOnline()) return;
    const waiting = [...this.drafts.values()];
    const now = this.ports.now();
    const due = waiting.find((draft) => this.dueAt(draft) <= now);
    if (due) {
      this.running = true;
      void this.attempt(due.id).finally(() => {
        this.running = false;
        this.run();
      });
      return;
    }
    const nextAt = Math.min(...waiting.map((draft) => this.dueAt(draft)));
    if (nextAt < Infinity) this.cancelTimer = this.ports.schedule(() => this.run(), nextAt - now);
  }

  private async attempt(id: string): Promise<void> {
    const { locks, shelf, server, announce, onFailed } = this.ports;
    // A reconnect or an edit during the attempt replaces this round, so its failure is not held against them.
    const round = this.rounds.get(id) ?? { failures: 0, dueAt: 0 };
    this.rounds.set(id, round);
    this.activeId = id;
    this.emit();
    try {
      const refused = await locks.run(`${shelf.prefix}sending`, () =>
        deliver({ outbox: this.outbox, server, announce }, id),
      );
      if (refused) onFailed(refused);
      // Another tab may have finished or changed the draft.
      await this.outbox.update(id, (stored) => stored);
      this.rounds.delete(id);
    } catch (error) {
      if (!this.stopped && this.ports.isOnline()) this.countFailure(id, round, error);
    }
    this.activeId = null;
    this.emit();
  }

  private countFailure(id: string, round: Round, cause: unknown): void {
    const wait = backoffMs[round.failures++];
    round.dueAt = wait === undefined ? Infinity : this.ports.now() + wait * (1 + this.ports.random() / 2);
    if (wait === undefined && this.rounds.get(id) === round) this.ports.onFailed(cause);
  }
}
