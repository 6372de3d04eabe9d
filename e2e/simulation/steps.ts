import { setImmediate } from 'node:timers/promises';

/** A small seeded generator (mulberry32), so that a seed names one schedule. */
export function seededRandom(seed: number) {
  let state = seed;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const below = (count: number) => Math.floor(next() * count);
  return { next, below, pick: <Item>(items: readonly Item[]) => items[below(items.length)] };
}

/** Whether the app that started a step still runs. */
export interface Life {
  alive: boolean;
}

export interface Step {
  label: string;
  life: Life;
  perform(): Promise<void>;
}

/** Holds back every storage call and request of the app until the test lets it happen. */
export class Steps {
  pending: Step[] = [];

  /** A killed app never hears how its step ended. */
  hold<Result>(life: Life, label: string, effect: () => Result | Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (!life.alive) return;
      const perform = async () => {
        const [outcome] = await Promise.allSettled([(async () => effect())()]);
        if (!life.alive) return;
        if (outcome.status === 'fulfilled') resolve(outcome.value);
        else reject(outcome.reason);
      };
      this.pending.push({ label, life, perform });
    });
  }

  async take(step: Step) {
    this.pending.splice(this.pending.indexOf(step), 1);
    await step.perform();
    await setImmediate();
  }

  /** Runs steps in order until none is left, or until the next one meets `stopAt`. */
  async run(stopAt: (label: string) => boolean = () => false) {
    await setImmediate();
    while (this.pending[0] && !stopAt(this.pending[0].label)) await this.take(this.pending[0]);
  }

  /** Runs everything but the network until `action` is done. */
  async finish<Result>(action: Promise<Result>) {
    let done = false;
    void Promise.allSettled([action]).then(() => (done = true));
    await setImmediate();
    while (!done) await this.take(this.pending.find((step) => step.label.startsWith('disk'))!);
    return action;
  }
}
