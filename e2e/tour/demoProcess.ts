// For Jest, which cannot load ES modules: runs the demo, reports its samples, and ends with its parent.
import { once } from 'node:events';
import { startDemo } from '../server';
import { clientFor } from '../users';
import { findSamples } from './samples';
import { screens } from './screens';

const parentGone = once(process, 'disconnect');
const demo = await startDemo();
try {
  const { sessions, linkOf } = await findSamples(clientFor(demo.url));
  const links = Object.fromEntries(screens.map((screen) => [screen.name, linkOf(screen)]));
  process.send!({ url: demo.url, sessions, links });
  await parentGone;
} finally {
  await demo.stop();
}
