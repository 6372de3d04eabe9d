import type { AccountShelf } from './accountShelf';
import { filesOf, type CatchContent } from './draftFormat';
import { dropForm, holdForm, isTouched, keepForm, type FormValues, type KeptForm } from './keptForms';
import type { Basis } from './outbox';
import type { Locks } from './ports';
import { rememberChoices } from './recentChoices';
import type { UploadQueue } from './uploadQueue';

interface FormPorts {
  shelf: AccountShelf;
  queue: UploadQueue;
  locks: Locks;
  onChange(form: KeptForm): void;
  /** Called after each write with its failure, or null. */
  onKept(failure: unknown): void;
}

/** An open form. Every change is stored, and only `save` hands it to the queue. */
export class FormSession {
  private readonly release: () => void;
  private work: Promise<unknown> = Promise.resolve();
  private ended = false;

  constructor(
    private readonly ports: FormPorts,
    public form: KeptForm,
  ) {
    this.release = holdForm(ports.locks, form.id);
    // The queue may publish a draft while it is being edited, and must then leave its files to the form.
    if (filesOf(form.values.photos).length > 0) void this.store(form);
  }

  change(values: Partial<FormValues>): Promise<void> {
    return this.store({ ...this.form, values: { ...this.form.values, ...values } });
  }

  setPicking(picking: boolean): Promise<void> {
    return this.store({ ...this.form, picking });
  }

  /** Runs slow work, such as compressing, after the earlier. The form stays open until it is done. */
  enqueue(task: () => Promise<void>): Promise<void> {
    const done = this.work.then(task);
    this.work = Promise.allSettled([done]);
    return done;
  }

  async idle(): Promise<void> {
    await this.work;
  }

  /** If this throws, nothing was saved and the form goes on. */
  async save(content: CatchContent, basis: Basis | null): Promise<void> {
    const { shelf, queue } = this.ports;
    // A write that came after the draft's end would bring the form back.
    this.ended = true;
    await queue
      .save(basis ?? { id: this.form.id, revision: 0, content, published: null }, content)
      .catch((error: unknown) => {
        this.ended = false;
        throw error;
      });
    // The catch is safe by now, so tidying up must neither delay nor fail the save.
    void Promise.allSettled([dropForm(shelf, this.form), rememberChoices(shelf, content)]);
  }

  async discard(): Promise<void> {
    await this.idle();
    this.ended = true;
    await dropForm(this.ports.shelf, this.form);
  }

  /** Leaves the form stored for next time, unless it is as it opened. */
  async close(): Promise<void> {
    await this.idle();
    const untouched = !this.ended && !isTouched(this.form);
    this.ended = true;
    await (untouched ? dropForm(this.ports.shelf, this.form) : Promise.resolve()).finally(this.release);
  }

  private async store(form: KeptForm): Promise<void> {
    if (this.ended) return;
    this.form = form;
    this.ports.onChange(form);
    await keepForm(this.ports.shelf, form).then(() => this.ports.onKept(null), this.ports.onKept);
  }
}
