import { saveCatch } from '@petri/contract/catches';
import { uploadMedia } from '@petri/contract/media';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { router } from 'expo-router';
import { useUploadQueue } from '@/hooks/uploadQueue';
import { accountDrafts } from '@/services/drafts/accountDrafts';
import { openForm } from '@/services/drafts/formRules';
import { keepForm } from '@/services/drafts/keptForms';
import { useDrafts } from '@/store/drafts';
import { endSession } from '@/store/session';
import { answer, renderPart, signInAs } from '@/testing/render';
import { Platform } from 'react-native';
import { CatchForm } from './CatchForm';

jest.mock('expo-router', () => ({ router: { push: jest.fn(), setParams: jest.fn() } }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

// The presets leave Node's FormData in place, which would turn a file's place into text.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
// axios knows the FormData that was global when it loaded, and any other by this tag.
Object.assign(FormData.prototype, { [Symbol.toStringTag]: 'FormData' });

const picked = {
  canceled: false,
  assets: [{ uri: 'file:///picked.jpg', width: 4000, height: 3000 }],
} as Picker.ImagePickerResult;
const resize = jest.fn();
const saveAsync = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  // A portrait that the picker reports lying on its side.
  const context = {
    resize,
    release() {},
    renderAsync: async () => ({ width: 3000, height: 4000, saveAsync, release() {} }),
  };
  resize.mockReturnValue(context);
  saveAsync.mockImplementation(async () => {
    const compressed = new File(Paths.cache, 'compressed.jpg');
    compressed.write('jpeg');
    return { uri: compressed.uri };
  });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  jest.mocked(Picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(Picker.launchCameraAsync).mockResolvedValue(picked);
  jest.mocked(Picker.launchImageLibraryAsync).mockResolvedValue(picked);
});

const press = async (name: string) => fireEventAsync.press(await screen.findByRole('button', { name }));

async function photographPike() {
  renderPart(<CatchForm title="Add catch" basis={null} />);
  await press('Camera');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  await press('Pike');
}

async function savePikeOffline() {
  onlineManager.setOnline(false);
  const profile = await signInAs();
  await photographPike();
  await press('Save catch');
  await waitFor(() => expect(router.setParams).toHaveBeenCalled());
  screen.unmount();
  return profile;
}

function serve() {
  const upload = answer(uploadMedia, () => ({ key: 'a'.repeat(32) }));
  const save = answer(saveCatch, ({ url, body }) => ({ ...(body as object), id: url.split('/').at(-1) }));
  return { upload, save };
}

async function reconnect() {
  await act(async () => onlineManager.setOnline(true));
  await waitFor(() => expect(useDrafts.getState()).toMatchObject({ loaded: true, drafts: [] }));
}

test('a photo is shrunk, outlives a cleared cache and a moved document folder, and goes up as a file', async () => {
  const { id } = await savePikeOffline();
  expect(resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });

  for (const entry of Paths.cache.list()) entry.delete();
  const before = new Directory(Paths.document, 'draft-photos', id);
  const moved = new Directory(Paths.cache.parentDirectory, 'after-update');
  const after = new Directory(moved, 'draft-photos', id);
  after.create({ intermediates: true });
  for (const file of before.list()) await file.move(after);
  const document = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  const { upload, save } = serve();
  await reconnect();
  const [{ body, headers }] = upload.mock.calls[0];
  expect(headers).toMatchObject({
    'Content-Type': 'multipart/form-data',
    Authorization: `Bearer token-${id}`,
  });
  expect(body.getParts()).toMatchObject([
    { fieldName: 'file', type: 'image/jpeg', uri: expect.stringContaining(after.uri) },
  ]);
  expect(save.mock.calls[0][0].body).toMatchObject({ species: 'pike', photoKeys: ['a'.repeat(32)] });
  document.mockRestore();
});

test("after a sign-out the next account sees and sends nothing of the first one's, who gets the draft back", async () => {
  const anna = await savePikeOffline();
  const { upload } = serve();
  await act(endSession);
  await signInAs({ id: '00000000-0000-4000-8000-00000000000b' });
  accountDrafts();
  await reconnect();
  expect(upload).not.toHaveBeenCalled();

  await act(endSession);
  await signInAs();
  accountDrafts();
  await reconnect();
  expect(upload.mock.calls).toMatchObject([[{ headers: { Authorization: `Bearer token-${anna.id}` } }]]);
});

test('a denied camera falls back to the gallery and says so', async () => {
  jest.mocked(Picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  await signInAs();
  await photographPike();
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.getByText(/may not use the camera/)).toBeTruthy();
});

test('a HEIC that the phone cannot decode is named', async () => {
  jest
    .mocked(Picker.launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///a.HEIC' }] } as never);
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ release() {}, renderAsync: () => Promise.reject(new Error()) } as never);
  await signInAs();
  renderPart(<CatchForm title="Add catch" basis={null} />);
  await press('Gallery');
  expect(await screen.findByText(/in HEIC format/)).toBeTruthy();
});

test('when the app was ended behind the camera, the form comes back with the pending photo', async () => {
  await signInAs();
  const form = openForm('interrupted', null, { units: 'metric', language: 'en' }, new Date());
  await keepForm(accountDrafts().shelf, { ...form, values: { ...form.values, length: '82' }, picking: true });
  jest.mocked(Picker.getPendingResultAsync).mockResolvedValue(picked);
  if (Platform.OS === 'android') {
    const Start = () => void useUploadQueue();
    renderPart(<Start />);
    await waitFor(() => expect(router.push).toHaveBeenCalledWith('/catch/new'));
  }
  renderPart(<CatchForm title="Add catch" basis={null} />);
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  expect(screen.getByDisplayValue('82')).toBeTruthy();
});

test('a full disk says so and keeps the form', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await signInAs();
  await photographPike();
  await act(() => accountDrafts().queue.load());
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save catch');
  expect(await screen.findByText(/storage of this device is full/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeTruthy();
  expect(router.setParams).not.toHaveBeenCalled();
  warn.mockRestore();
});
