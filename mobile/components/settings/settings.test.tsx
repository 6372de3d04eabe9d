import { deleteAccount, logout } from '@petri/contract/accounts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { fetch } from 'expo/fetch';
import { useDrafts } from '@/store/drafts';
import { currentAccountId } from '@/store/session';
import { answer, renderPart, signInAs } from '@/testing/render';
import { DeleteAccountForm } from './DeleteAccountForm';
import { OwnDataDownload } from './OwnDataDownload';
import { SessionButton } from './SessionButton';

const mockFile = {
  uri: 'file:///cache/petri-data.zip',
  create: jest.fn(),
  delete: jest.fn(),
  writableStream: () => 'sink',
};
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile), Paths: {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-router', () => ({ router: { dismissTo: jest.fn() } }));
jest.mock('@/services/drafts/accountDrafts', () => ({ forgetDrafts: async () => undefined }));

async function press(name: string) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => void fireEvent.press(buttons.at(-1)));
}

afterEach(() => jest.clearAllMocks());
beforeEach(() => useDrafts.setState(useDrafts.getInitialState()));

test('signing out asks first while new catches wait', async () => {
  const { id } = await signInAs();
  answer(logout, () => undefined);
  const draft = { action: 'publish', published: null };
  useDrafts.setState({ drafts: [draft, draft] });
  renderPart(<SessionButton />);

  await press('Sign out');
  await screen.findByText('2 catches are not uploaded yet');
  await press('Cancel');
  expect(currentAccountId()).toBe(id);

  await press('Sign out');
  await screen.findByText('2 catches are not uploaded yet');
  await press('Sign out');
  await screen.findByText('Sign in');
  expect(currentAccountId()).toBeNull();
});

test('signing out asks nothing when nothing waits', async () => {
  await signInAs();
  answer(logout, () => undefined);
  renderPart(<SessionButton />);
  await press('Sign out');
  await screen.findByText('Sign in');
  expect(currentAccountId()).toBeNull();
});

test('an account without a password is deleted after the question alone', async () => {
  await signInAs({ hasPassword: false });
  const deletion = answer(deleteAccount, () => undefined);
  renderPart(<DeleteAccountForm />);
  expect(screen.queryByLabelText('Your password')).toBeNull();
  await press('Delete account');
  await press('Delete');
  await screen.findByText('Your account is deleted.');
  expect(deletion.mock.calls[0][0].body).toEqual({});
});

describe('downloading own data', () => {
  const zip = (pipeTo: () => Promise<void>, type = 'application/zip') => ({
    ok: true,
    headers: new Map([['content-type', type]]),
    body: { pipeTo },
  });
  async function download(respond: () => Promise<object>) {
    const profile = await signInAs();
    jest.mocked(fetch).mockImplementation(respond);
    renderPart(<OwnDataDownload />);
    await press('Download');
    return profile;
  }

  test('streams it to a file and shares that', async () => {
    const pipeTo = jest.fn(async () => undefined);
    const { id } = await download(async () => zip(pipeTo));
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(mockFile.uri, { mimeType: 'application/zip' }),
    );
    expect(pipeTo).toHaveBeenCalledWith('sink');
    expect(jest.mocked(fetch).mock.calls[0][1].headers.Authorization).toBe(`Bearer token-${id}`);
  });

  test.each([
    ['without signal', () => Promise.reject(new TypeError('failed')), 'No connection'],
    ["behind a hotspot's page", async () => zip(jest.fn(), 'text/html'), 'No connection'],
    ['that breaks off', async () => zip(() => Promise.reject(new Error('reset'))), /went wrong/],
    [
      'past the limit',
      async () => ({
        status: 429,
        json: async () => ({ error: { code: 'rate_limited', message: 'Later' } }),
      }),
      'Later',
    ],
  ])('%s says so and shares nothing', async (_case, respond, message) => {
    await download(respond);
    await screen.findByText(message);
    expect(shareAsync).not.toHaveBeenCalled();
    expect(mockFile.delete).toHaveBeenCalledTimes(mockFile.create.mock.calls.length);
  });
});
