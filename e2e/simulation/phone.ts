import type { Catch } from '@petri/contract/catches';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../mobile/services/apiClient';
import { AccountShelf } from '../../mobile/services/drafts/accountShelf';
import { createCatchServer } from '../../mobile/services/drafts/catchServer';
import { openForm, readForm } from '../../mobile/services/drafts/formRules';
import { FormSession } from '../../mobile/services/drafts/formSession';
import type { KeptForm } from '../../mobile/services/drafts/keptForms';
import { basisOf, type Basis } from '../../mobile/services/drafts/outbox';
import { createProcessLocks } from '../../mobile/services/drafts/processLocks';
import { UploadQueue, type QueueState } from '../../mobile/services/drafts/uploadQueue';
import type { TestApp, TestUser } from '../../server/testing/testApp';
import { Steps, type Life } from './steps';

/** `late` fails for the app now, and reaches the server some time after. */
export type Fate = 'arrives' | 'lost' | 'answerLost' | 'late' | 'serverError' | 'unauthorized';

/** The app's real client, queue and form over a pretend disk and radio, in front of the real routes. */
export class Phone {
  readonly steps = new Steps();
  readonly disk = new Map<string, string>();
  readonly files = new Set<string>();
  /** Every request that reached the server, and the file behind each key that it gave. */
  readonly arrived: string[] = [];
  readonly fileOfKey = new Map<string, string>();
  /** The published catches that the app has loaded. */
  readonly cache = new Map<string, Catch>();
  readonly failures: unknown[] = [];
  readonly timers = new Set<{ at: number; callback: () => void }>();
  tabs: ReturnType<Phone['openTab']>[] = [];
  fateOf: (request: string) => Fate = () => 'arrives';
  online = true;
  diskFull = false;
  time = 1_000;
  locks = createProcessLocks();
  private life: Life = { alive: true };

  constructor(
    private readonly server: TestApp,
    private readonly jpeg: Uint8Array,
    private readonly random = () => 0.5,
  ) {}

  /** Kills the app and starts it again. Requests under way may still arrive. */
  restart(user: TestUser, tabCount = 1) {
    this.life.alive = false;
    this.life = { alive: true };
    this.steps.pending = this.steps.pending.filter((step) => step.label.startsWith('request'));
    this.timers.clear();
    this.locks = createProcessLocks();
    this.tabs = Array.from({ length: tabCount }, (_, index) => this.openTab(user, index));
    return this.tabs[0]!;
  }

  setOnline(online: boolean) {
    this.online = online;
    if (online) for (const tab of this.tabs) void tab.queue.wake();
  }

  /** Moves the clock to the next timer, and gives how long that took. */
  wait() {
    const [timer] = [...this.timers].sort((a, b) => a.at - b.at);
    if (!timer) return null;
    const waited = timer.at - this.time;
    this.time = Math.max(this.time, Math.ceil(timer.at));
    this.timers.delete(timer);
    timer.callback();
    return waited;
  }

  async rest() {
    do await this.steps.run();
    while (this.wait() !== null);
  }

  takePhoto() {
    const file = `${randomUUID()}.jpg`;
    this.files.add(file);
    return { file, key: null };
  }

  private async reachServer({ method, url, data, headers }: InternalAxiosRequestConfig, token?: string) {
    const verb = method!.toUpperCase();
    const as = { token: token ?? String(headers.Authorization).slice('Bearer '.length) };
    const { status, body } = await this.server.request(verb, url!, {
      as,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    });
    this.arrived.push(`${verb} ${url}`);
    if (data instanceof FormData && status < 300)
      this.fileOfKey.set(body.key, (data.get('file') as File).name);
    return { status, data: body };
  }

  private radio(life: Life): AxiosAdapter {
    return async (config) => {
      const request = `${config.method!.toUpperCase()} ${config.url}`;
      const answer = await this.steps.hold(life, `request ${request}`, async () => {
        const fate = this.online ? this.fateOf(request) : 'lost';
        if (fate === 'late')
          void this.steps.hold({ alive: true }, `request, late: ${request}`, () => this.reachServer(config));
        if (fate === 'late' || fate === 'lost') throw new Error('Request lost');
        if (fate === 'serverError') return { status: 503, data: 'Service Unavailable' };
        const real = await this.reachServer(config, fate === 'unauthorized' ? 'ended' : undefined);
        if (fate === 'answerLost') throw new Error('Answer lost');
        return real;
      });
      return this.steps.hold(life, `answer ${request}`, () => ({
        ...answer,
        config,
        headers: {},
        statusText: '',
      }));
    };
  }

  private openTab(user: TestUser, index: number) {
    const { life, locks, disk, files, cache } = this;
    const onDisk = <Result>(effect: () => Result) => this.steps.hold(life, 'disk', effect);
    const write = (key: string, value?: string) =>
      onDisk(() => {
        if (value !== undefined && this.diskFull) throw new Error('No space left on device');
        if (disk.get(key) === value) return;
        if (value === undefined) disk.delete(key);
        else disk.set(key, value);
        this.tabs.forEach((other, at) => at !== index && void other.queue.load());
      });
    const shelf = new AccountShelf({
      accountId: user.id,
      locks,
      storage: {
        getAllKeys: () => onDisk(() => [...disk.keys()]),
        getItem: (key) => onDisk(() => disk.get(key) ?? null),
        setItem: write,
        removeItem: write,
      },
      removeFile: (file) => onDisk(() => void files.delete(file)),
      report: (error) => this.failures.push(error),
    });

    const session = new AbortController();
    const token = async () => user.token;
    const signOut = () => {
      queue.stop();
      session.abort();
    };
    const api = createApiClient({
      serverUrl: '',
      token,
      language: () => 'en',
      adapter: this.radio(life),
      onTokenRefused: signOut,
    });
    const readPhoto = (file: string) => onDisk(() => (files.has(file) ? new File([this.jpeg], file) : null));
    const state: QueueState = { drafts: [], unreadable: 0 };
    const queue = new UploadQueue({
      shelf,
      locks,
      server: createCatchServer({ api, token, signal: session.signal, readPhoto }),
      isOnline: () => this.online,
      now: () => this.time++,
      random: this.random,
      schedule: (callback, delayMs) => {
        const timer = { at: this.time + delayMs, callback };
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
      },
      onState: (next) => void Object.assign(state, next),
      announce: (change) =>
        void (change.type === 'published' ? cache.set(change.item.id, change.item) : cache.delete(change.id)),
      onFailed: (cause) => this.failures.push(cause),
    });
    void queue.load();

    const resume = (form: KeptForm) =>
      new FormSession({ shelf, queue, locks, onChange() {}, onKept() {} }, form);
    return {
      shelf,
      queue,
      state,
      signal: session.signal,
      resume,
      /** The catch as this tab's screens would show it. */
      shown(id: string): Basis | undefined {
        const item = cache.get(id);
        return (
          state.drafts.find((draft) => draft.id === id && draft.action === 'publish') ??
          (item && basisOf(item))
        );
      },
      open: (basis?: Basis) =>
        resume(
          openForm(
            basis?.id ?? randomUUID(),
            basis?.content ?? null,
            { units: 'metric', language: 'en' },
            this.server.clock.now(),
          ),
        ),
      contentOf: (form: FormSession) => readForm(form.form, 'en', this.server.clock.now()).content,
    };
  }
}

export type Tab = Phone['tabs'][number];
