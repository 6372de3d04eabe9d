import type { ServerFrame } from '@petri/contract/socket';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { useCommonText } from '@/locales/common';
import { queryClient } from '@/services/queryClient';
import { startSession } from '@/store/session';
import { screens, type Visitor } from '../../e2e/tour/screens';
import { startDemo, type Demo } from './demo';
import { otherwiseAsk } from './network';
import './render';

const folder = join(__dirname, '../app');
const t = useCommonText.now;
const pathOf = (link: string) => link.split(/[?#]/)[0]!;
const onePerPath = [...new Map(screens.map((stop) => [pathOf(stop.link), stop])).values()];

let demo: Demo;
beforeAll(async () => {
  demo = await startDemo();
}, 300_000);
afterAll(() => demo.stop());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Stands in for the server's socket: every chat holds one message. */
function chatSocket() {
  const socket = { close: jest.fn(), send, onopen: jest.fn(), onmessage: jest.fn() };
  const reply = (frame: ServerFrame) => setTimeout(() => socket.onmessage?.({ data: JSON.stringify(frame) }));
  function send(sent: string) {
    const { type, groupId } = JSON.parse(sent);
    if (type === 'auth') reply({ type: 'ready' });
    if (type !== 'join') return;
    const sender = demo.sessions.pro!.profile;
    const message = {
      id: groupId,
      groupId,
      sequence: 1,
      senderId: sender.id,
      sender,
      sentAt: sender.createdAt,
    };
    const content = {
      text: 'Petri Heil!',
      photoKey: null,
      mentionIds: [],
      status: 'visible',
      hiddenReason: null,
    };
    reply({ type: 'history', groupId, messages: [{ ...message, ...content }], hasOlder: false });
    reply({ type: 'join', groupId });
  }
  setTimeout(() => socket.onopen());
  return socket;
}

/** Opens a screen and waits for all that it asks the server. */
async function open(name: string, visitor: Visitor, { reachable = true } = {}) {
  // React logs whatever a screen throws, also where an error boundary catches it.
  const errors = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const requests: Promise<unknown>[] = [];
  if (reachable) {
    otherwiseAsk((config) => {
      const request = demo.adapter(config);
      requests.push(request);
      return request;
    });
  }
  global.WebSocket = jest.fn(reachable ? chatSocket : () => ({ close: jest.fn() }));
  const session = demo.sessions[visitor];
  if (session) await startSession(session);

  renderRouter(folder, { initialUrl: demo.links[name] });
  for (let calmRounds = 0; calmRounds < 3;) {
    await act(async () => {
      await Promise.all(requests.splice(0));
      await jest.advanceTimersByTimeAsync(200);
    });
    calmRounds = requests.length + queryClient.isFetching() === 0 ? calmRounds + 1 : 0;
  }

  expect(errors.mock.calls).toEqual([]);
  expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
  expect(screen.queryByText(t('toStart')) !== null).toBe(name === 'not-found');
  if (reachable) expect(screen.queryAllByLabelText(t('loading'))).toHaveLength(0);
  expect(screen.queryAllByText(t('failed'))).toHaveLength(0);
}

test('the tour leads through every route', () => {
  const missing = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/(_layout|\+not-found)\.tsx$/.test(file))
    .filter((file) => {
      const route = `/${file.replaceAll('\\', '/')}`
        .replace(/\(\w+\)\/|(\/index)?\.tsx$/g, '')
        .replace(/\[\w+\]/g, '[^/]+');
      return !screens.some(({ link }) => new RegExp(`^${route}/?$`).test(pathOf(link)));
    });
  expect(missing).toEqual([]);
});

test.each(screens.filter(({ visitor }) => visitor !== 'guest'))(
  '$name shows its data to the $visitor',
  async ({ name, visitor }) => {
    await open(name, visitor);
    for (const absence of ['noConnection', 'notFound', 'accountNeeded'] as const)
      expect(screen.queryAllByText(t(absence))).toHaveLength(0);
  },
);

test.each(onePerPath)('$link opens for a guest', ({ name }) => open(name, 'guest'));

test.each(onePerPath)('$link opens without a connection', ({ name, visitor }) =>
  open(name, visitor, { reachable: false }),
);
