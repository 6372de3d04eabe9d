import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal, Platform, ScrollView, TextInput } from 'react-native';
import { confirm } from '@/store/overlays';
import { renderPart } from '@/testing/render';
import { Screen } from './Screen';
import { Segments } from './Segments';
import { Sheet } from './Sheet';
import { Text } from './Text';

const layout = (box: object) => ({ nativeEvent: { layout: box } });
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

afterEach(() => jest.clearAllMocks());

async function renderSheet(inline: boolean) {
  const onClose = jest.fn();
  renderPart(
    <Sheet open inline={inline} title="Müritz" onClose={onClose}>
      <Text>Pike</Text>
    </Sheet>,
  );
  await screen.findByText('Pike');
  return onClose;
}

test('the back button closes a sheet', async () => {
  const onClose = await renderSheet(false);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Android's back button closes the card over the map instead of leaving the screen", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await renderSheet(true);
  const handled = listen.mock.calls.map(([, handler]) => handler({} as never));
  expect(handled).toEqual(Platform.OS === 'android' ? [true] : []);
  expect(onClose).toHaveBeenCalledTimes(handled.length);
});

test('the back button answers a dialog with no', async () => {
  renderPart(<Text>Pike</Text>);
  let answer: Promise<boolean>;
  act(() => void (answer = confirm({ title: 'Delete?', confirmLabel: 'Delete' })));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(await answer!).toBe(false);
});

test.each([
  ['brings a covered field into view', 600, [[{ y: 332 }]]],
  ['leaves a visible field alone', 100, []],
])('a screen that the keyboard shrinks %s', (_name, top, scrolls) => {
  const field = { measureLayout: (_content, report) => report(0, top, 300, 100) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as never);
  renderPart(<Screen />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  scroller.props.innerViewRef.current = {};
  fireEvent(scroller, 'layout', layout({ height: 400 }));
  expect(scrollTo.mock.calls).toEqual(scrolls);
});

test('segments scroll to the chosen one', () => {
  const options = ['Overview', 'Weather'].map((value) => ({ value, label: value }));
  renderPart(<Segments options={options} value="Weather" onChange={jest.fn()} />);
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', layout({ width: 360 }));
  fireEvent(screen.getByLabelText('Weather'), 'layout', layout({ x: 500, width: 100 }));
  expect(scrollTo).toHaveBeenLastCalledWith({ x: 370, animated: false });
});
