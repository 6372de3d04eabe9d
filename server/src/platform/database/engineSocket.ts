import { Duplex } from 'node:stream';
import type { Engine } from './engine';

const startup = 0;
const [simpleQuery, sync, terminate] = Buffer.from('QSX');

/** Lets `pg` talk to the embedded database as to a server, so both databases share one driver. */
export class EngineSocket extends Duplex {
  private batch: Buffer[] = [];

  constructor(private readonly engine: Engine) {
    super();
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}

  override _read(): void {}

  // `pg` writes one protocol message at a time, and waits for an answer only after these.
  override _write(message: Buffer, _encoding: string, done: () => void): void {
    const type = message[0];
    if (type === terminate) this.destroy();
    else this.batch.push(message);
    if (type === startup || type === simpleQuery || type === sync) this.send();
    done();
  }

  private send(): void {
    const request = new Uint8Array(Buffer.concat(this.batch.splice(0)));
    this.engine.exchange(request).then(
      (bytes) => this.push(bytes),
      (error: Error) => this.destroy(error),
    );
  }
}
