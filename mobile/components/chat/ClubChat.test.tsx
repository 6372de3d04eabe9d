import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sendFrame } from '@/services/socket/socket';
import { forgetUnsent, unsentAt } from '@/services/unsent';
import { usePreferences } from '@/store/preferences';
import { renderPart, signInAs } from '@/testing/render';
import { ClubChat } from './ClubChat';

const mockListeners = new Set();
jest.mock('@/services/socket/socket', () => ({
  sendFrame: jest.fn(() => true),
  onFrame: (listener) => (mockListeners.add(listener), () => mockListeners.delete(listener)),
}));

const groupId = '00000000-0000-4000-8000-0000000000c1';
const ben = { id: 'ben', displayName: 'Ben', avatarKey: null };
const receive = (frame) => act(async () => mockListeners.forEach((listener) => listener(frame)));
const byBen = (sequence, sentAt) => ({
  ...{ id: `message-${sequence}`, groupId, sequence, senderId: ben.id, sender: ben, sentAt },
  ...{ text: `Line ${sequence}`, photoKey: null, mentionIds: [], status: 'visible', hiddenReason: null },
});
const field = () => screen.getByLabelText('Message');

beforeEach(() => usePreferences.setState({ language: 'en' }));

it('names a sender once in a run, and starts each German day with a heading', async () => {
  await signInAs();
  renderPart(<ClubChat groupId={groupId} />);
  const times = ['2020-06-01T21:58:00Z', '2020-06-01T21:59:00Z', '2020-06-01T22:00:00Z'];
  const messages = times.map((time, index) => byBen(index + 1, time));
  await receive({ type: 'history', groupId, messages, hasOlder: false });
  await waitFor(() => expect(screen.getAllByText(/^Line/)).toHaveLength(3));
  expect(screen.getAllByText('Ben')).toHaveLength(2);
  expect(screen.getByText(/1 Jun 2020/)).toBeTruthy();
  expect(screen.getByText(/2 Jun 2020/)).toBeTruthy();
});

it("keeps a typed message from the next account, and forgets it with its author's", async () => {
  const anna = await signInAs();
  const annas = renderPart(<ClubChat groupId={groupId} />);
  await act(async () => fireEvent.changeText(field(), 'My secret spot'));
  annas.unmount();

  await signInAs({ id: ben.id });
  const bens = renderPart(<ClubChat groupId={groupId} />);
  await act(() => unsentAt(ben.id, `chat:${groupId}`).read());
  expect(field().props.value).toBe('');
  bens.unmount();

  await signInAs();
  renderPart(<ClubChat groupId={groupId} />);
  await screen.findByDisplayValue('My secret spot');
  await forgetUnsent(anna.id);
  expect(await unsentAt(anna.id, `chat:${groupId}`).read()).toBeNull();
});

it('says so when joining gets no answer, and asks again', async () => {
  await signInAs();
  jest.useFakeTimers();
  sendFrame.mockClear();
  const chat = renderPart(<ClubChat groupId={groupId} />);
  await act(() => jest.advanceTimersByTimeAsync(8000));
  expect(screen.getByText('No connection')).toBeTruthy();
  expect(sendFrame.mock.calls.map(([{ type }]) => type)).toEqual(['join', 'join']);
  chat.unmount();
  jest.useRealTimers();
});
