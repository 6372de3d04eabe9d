import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { usePagedQuery } from '@/hooks/paging';
import { ApiError } from '@/services/apiError';
import { queryClient } from '@/services/queryClient';
import { confirm } from '@/store/overlays';
import { renderPart, signInAs } from '@/testing/render';
import { PagedList } from './PagedList';
import { Photo } from './Photo';
import { Sheet } from './Sheet';
import { Text } from './Text';

function Fish({ load }: { load: () => Promise<string[]> }) {
  const query = usePagedQuery(['fish'], async () => ({ items: await load(), nextCursor: null }));
  return (
    <PagedList query={query} empty={<Text>No fish</Text>} renderItem={({ item }) => <Text>{item}</Text>} />
  );
}

test('a list says that it is offline, and loads when the connection returns', async () => {
  onlineManager.setOnline(false);
  renderPart(<Fish load={async () => []} />);
  await screen.findByText('No connection');
  act(() => onlineManager.setOnline(true));
  await screen.findByText('No fish');
});

test('a list keeps its rows through a failed refresh, but not through a refusal', async () => {
  const load = jest.fn().mockRejectedValueOnce(new ApiError(500, 'internal', 'Server down'));
  renderPart(<Fish load={load} />);
  await screen.findByText('Server down');
  load.mockResolvedValueOnce(['Pike']);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await screen.findByText('Pike');

  load.mockRejectedValueOnce(new ApiError(0, 'offline', 'No connection'));
  await act(() => queryClient.invalidateQueries());
  await screen.findByText(/Could not refresh/);
  expect(screen.getByText('Pike')).toBeOnTheScreen();

  load.mockRejectedValueOnce(new ApiError(404, 'not_found', ''));
  await act(() => queryClient.invalidateQueries());
  await screen.findByText('Not found');
  expect(screen.queryByText('Pike')).toBeNull();
});

test('a question asked over a sheet shows once and gives its answer', async () => {
  renderPart(
    <Sheet open title="Report" onClose={jest.fn()}>
      <Text>Reason</Text>
    </Sheet>,
  );
  await screen.findByText('Reason');
  let answer;
  act(() => void (answer = confirm({ title: 'Sure?', confirmLabel: 'Yes' })));
  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));
  await expect(answer).resolves.toBe(true);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('a photo is asked for with the token, and cached for that account alone', async () => {
  await signInAs({ id: 'anna' });
  renderPart(<Photo photoKey="abc" size="card" />);
  const source = () => screen.UNSAFE_getByType(Image).props.source;
  const annas = source();
  expect(annas).toMatchObject({
    uri: expect.stringMatching(/\/media\/abc\?size=card$/),
    headers: { Authorization: 'Bearer token-anna' },
  });
  await signInAs({ id: 'ben' });
  expect(source().cacheKey).not.toBe(annas.cacheKey);
});
