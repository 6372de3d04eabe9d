import type { SignedIn } from '@petri/contract/accounts';
import axios, { type AxiosAdapter } from 'axios';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Visitor } from '../../e2e/tour/screens';

export interface Demo {
  url: string;
  sessions: Record<Visitor, SignedIn | null>;
  /** By the name of the tour's screen. */
  links: Record<string, string>;
  /** A network that leads to the demo. */
  adapter: AxiosAdapter;
  stop: () => Promise<unknown>;
}

/** The real server with its sample community, in another process. */
export async function startDemo(): Promise<Demo> {
  const child = fork(join(__dirname, '../../e2e/tour/demoProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const ended = once(child, 'exit');
  const [samples] = await Promise.race([
    once(child, 'message'),
    ended.then(() => Promise.reject(new Error('The demo did not start.'))),
  ]);

  const adapter: AxiosAdapter = async (config) => {
    const url = axios.getUri(config).replace(/^https?:\/\/[^/]+/, samples.url);
    const options = { method: config.method, headers: config.headers.toJSON(true) as Record<string, string> };
    const [response] = await once(request(url, options).end(config.data), 'response');
    return { config, status: response.statusCode, statusText: '', headers: {}, data: await text(response) };
  };
  function stop() {
    child.disconnect();
    return ended;
  }
  return { ...samples, adapter, stop };
}
