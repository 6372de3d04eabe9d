import { act, renderRouter, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { signInAs } from './render';

const folder = join(__dirname, '../app');
const links = readdirSync(folder, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) =>
    `/${file.replaceAll('\\', '/')}`
      .replace(/\(\w+\)\/|(index)?\.tsx$/g, '')
      .replace('[id]', '00000000-0000-4000-8000-000000000001')
      .replace(/\[\w+\]/g, 'pike')
      .replace('+not-found', 'nowhere'),
  );

const visitors = {
  guest: async () => undefined,
  'moderator with Pro': () =>
    signInAs({ role: 'moderator', isPro: true, proUntil: '2999-01-01T00:00:00.000Z', catchCount: 3 }),
};

beforeAll(() => {
  global.WebSocket = jest.fn(() => ({ close: jest.fn(), send: jest.fn(), addEventListener: jest.fn() }));
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe.each(Object.entries(visitors))('without a server, a %s', (_name, arrive) => {
  test.each(links)('opens %s', async (link) => {
    // React logs whatever a screen throws, also where an error boundary catches it.
    const errors = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await arrive();
    renderRouter(folder, { initialUrl: link });
    await act(() => jest.advanceTimersByTimeAsync(100));
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(errors.mock.calls).toEqual([]);
    expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
    expect(screen.queryByText('Go to start') !== null).toBe(link === '/nowhere');
  });
});
