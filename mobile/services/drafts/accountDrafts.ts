import { dayMs } from '@petri/contract/berlinTime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useDrafts } from '@/store/drafts';
import { currentAccountId, onAccountChange, sessionToken } from '@/store/session';
import { api } from '../api';
import { ApiError } from '../apiError';
import { reportError, reportEvent } from '../crashReports';
import { photoFolder, type PhotoFolder } from '../photos/photoFolder';
import { PhotoError, type CompressedPhoto } from '../photos/photoTypes';
import { randomId } from '../randomId';
import { AccountShelf } from './accountShelf';
import { announceChange, refreshCatchData } from './catchChanges';
import { createCatchServer } from './catchServer';
import { Refused } from './ports';
import { locks, onForeignWrite } from './sharing';
import { UploadQueue } from './uploadQueue';

export interface AccountDrafts {
  shelf: AccountShelf;
  photos: PhotoFolder;
  queue: UploadQueue;
}

function storageOf(accountId: string): Omit<AccountDrafts, 'queue'> {
  const photos = photoFolder(accountId);
  const ports = { accountId, storage: AsyncStorage, locks, removeFile: photos.remove, report: reportError };
  return { photos, shelf: new AccountShelf(ports) };
}

/** Moves a photo into lasting storage and gives its file name, which starts with the time. */
export async function keepPhoto(photos: PhotoFolder, photo: CompressedPhoto): Promise<string> {
  const file = `${Date.now()}-${randomId()}.jpg`;
  await photos.keep(file, photo).catch((cause: unknown) => {
    throw new PhotoError('diskFull', cause);
  });
  return file;
}

/** Deletes files that a kill left without a record. Young ones may be on their way into another tab's form. */
async function sweepPhotos({ shelf, photos }: AccountDrafts): Promise<void> {
  await shelf.release((await photos.list()).filter((file) => parseInt(file, 10) < Date.now() - dayMs));
}

function causeCode(cause: unknown): string {
  if (cause instanceof Refused) return cause.refusal.code;
  return cause instanceof ApiError ? cause.code : 'device';
}

function start(accountId: string): AccountDrafts {
  const { shelf, photos } = storageOf(accountId);
  const session = new AbortController();
  const { signal } = session;
  const queue = new UploadQueue({
    shelf,
    locks,
    server: createCatchServer({ api, token: sessionToken, signal, readPhoto: photos.read }),
    isOnline: () => onlineManager.isOnline(),
    now: Date.now,
    random: Math.random,
    schedule(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    onState: (state) => useDrafts.setState({ ...state, loaded: true }),
    announce: (change) => void (signal.aborted || announceChange(accountId, change)),
    onFailed: (cause) => reportEvent('upload_failed', causeCode(cause)),
  });

  const wake = (ready: boolean): void => void (ready && queue.wake().catch(reportError));
  async function followOtherTab(): Promise<void> {
    const waiting = useDrafts.getState().drafts.length;
    await queue.load();
    if (useDrafts.getState().drafts.length < waiting) refreshCatchData();
  }
  const subscriptions = [
    onlineManager.subscribe(wake),
    // A phone in a pocket misses reconnects, so coming back counts as one.
    focusManager.subscribe(wake),
    onForeignWrite(shelf.prefix, () => void followOtherTab().catch(reportError)),
    onAccountChange(() => {
      active = null;
      queue.stop();
      session.abort();
      for (const stop of subscriptions) stop();
      useDrafts.setState(useDrafts.getInitialState());
    }),
  ];

  const drafts = { shelf, photos, queue };
  queue
    .load()
    .then(() => sweepPhotos(drafts))
    .catch((error: unknown) => {
      // Published catches must show even where the drafts cannot be listed.
      useDrafts.setState({ loaded: true });
      reportError(error);
    });
  return drafts;
}

let active: AccountDrafts | null = null;

/** The signed-in account's drafts. The first call starts their queue, which runs until the account leaves. */
export function accountDrafts(): AccountDrafts {
  const accountId = currentAccountId();
  if (!accountId) throw new Error('Drafts need an account');
  return (active ??= start(accountId));
}

/** Removes all that this device holds of a deleted account's catches. */
export async function forgetDrafts(accountId: string): Promise<void> {
  const { shelf, photos } = storageOf(accountId);
  await shelf.clear();
  await shelf.release(await photos.list());
}
