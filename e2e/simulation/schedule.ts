import { dayMs } from '@petri/contract/berlinTime';
import type { Catch } from '@petri/contract/catches';
import { setImmediate } from 'node:timers/promises';
import { expect } from 'vitest';
import type { CatchContent, DraftPhoto } from '../../mobile/services/drafts/draftFormat';
import type { FormSession } from '../../mobile/services/drafts/formSession';
import { abandonedForms } from '../../mobile/services/drafts/keptForms';
import type { Basis } from '../../mobile/services/drafts/outbox';
import { sweepUnattached } from '../../server/src/media/photoStore';
import type { TestApp } from '../../server/testing/testApp';
import { Phone, type Fate, type Tab } from './phone';
import { seededRandom } from './steps';

const mishaps: Fate[] = [
  'lost',
  'lost',
  'answerLost',
  'answerLost',
  'answerLost',
  'late',
  'late',
  'serverError',
  'serverError',
  'unauthorized',
];

/** What the angler last asked for: this content, or no catch at all. */
type Wish = CatchContent | null;

/** Plays one random day on the bank, mends the network, and compares the server with the angler's wishes. */
export async function playSchedule(
  server: TestApp,
  jpeg: Uint8Array,
  seed: number,
  tally: (event: string) => void,
) {
  const random = seededRandom(seed);
  const user = await server.createUser();
  const phone = new Phone(server, jpeg, random.next);
  const mishapShare = random.pick([0.1, 0.35, 0.7])!;
  phone.fateOf = () => {
    const fate = random.next() < mishapShare ? random.pick(mishaps)! : 'arrives';
    tally(fate);
    return fate;
  };
  const tabCount = random.pick([1, 1, 2])!;
  phone.restart(user, tabCount);

  /** More than one wish stands where a kill cut an action short. */
  const wishes = new Map<string, Wish[]>();
  const everChosen = new Map<string, string[]>();
  const takenOut = new Set<string>();
  const fileOf = (photo: DraftPhoto) => photo.file ?? phone.fileOfKey.get(photo.key!)!;
  const published = async (): Promise<Catch[]> =>
    (await server.ok('GET', `/anglers/${user.id}/catches?limit=100`, { as: user })).items;
  let open: { tab: Tab; session: FormSession; basis: Basis | undefined } | undefined;
  let acting: Promise<unknown> | undefined;
  let actionError: unknown;
  let swept = false;
  let typed = 0;

  async function wish(id: string, wanted: Wish, action: Promise<void>) {
    const files = wanted?.photos.map(fileOf) ?? [];
    const earlier = everChosen.get(id) ?? [];
    for (const file of earlier) if (!files.includes(file)) takenOut.add(file);
    everChosen.set(id, [...earlier, ...files]);
    wishes.set(id, [...(wishes.get(id) ?? [null]), wanted]);
    await action;
    wishes.set(id, [wanted]);
  }

  async function type(session: FormSession) {
    let { photos } = session.form.values;
    if (photos.length > 0 && random.next() < 0.4) {
      const out = random.pick(photos)!;
      photos = photos.filter((photo) => photo !== out).reverse();
    }
    while (photos.length === 0 || (photos.length < 3 && random.next() < 0.4))
      photos = [...photos, phone.takePhoto()];
    await session.change({ species: 'pike', notes: `version ${++typed}`, photos });
  }

  async function openSomeForm(tab: Tab, basis: Basis | undefined) {
    const forms = await abandonedForms(tab.shelf, phone.locks);
    const kept = forms.find((form) => (basis ? form.id === basis.id : !form.original));
    if (kept && !kept.original)
      expect(wishes.get(kept.id) ?? [null], 'a saved form came back').toContain(null);
    open = { tab, basis, session: kept ? tab.resume(kept) : tab.open(basis) };
    await type(open.session);
  }

  async function act() {
    const roll = random.next();
    if (open && roll < 0.85) {
      const { tab, session, basis } = open;
      if (roll < 0.15) return type(session);
      open = undefined;
      if (roll < 0.75) {
        const { id } = session.form;
        const content = tab.contentOf(session);
        await wish(id, content, session.save(content, basis ? (tab.shown(id) ?? basis) : null));
      }
      tally(roll >= 0.75 ? 'left unsaved' : basis ? 'edit' : 'new catch');
      return session.close();
    }
    const tab = random.pick(phone.tabs)!;
    const alive = [...wishes].filter(
      ([id, wanted]) => !wanted.includes(null) && id !== open?.session.form.id,
    );
    const basis = tab.shown(random.pick(alive)?.[0] ?? '');
    if (!open && roll < 0.7) return openSomeForm(tab, roll < 0.5 ? basis : undefined);
    if (!basis) return;
    if ('status' in basis && random.next() < 0.8) {
      tally(basis.published ? 'discarded edit' : 'discarded draft');
      return wish(basis.id, basis.published, tab.queue.discard(basis));
    }
    if (random.next() < 0.5) return tab.queue.retry(basis.id);
    tally('delete');
    return wish(basis.id, null, tab.queue.remove(basis));
  }

  function restart() {
    open = acting = undefined;
    phone.restart(user, tabCount);
  }

  for (let turn = 0; turn < 400 * tabCount; turn++) {
    const roll = random.next();
    // The network is slower than the disk, and a late request slower still.
    const speed = random.next();
    const step = random.pick(
      phone.steps.pending.filter(
        ({ label }) => speed < (label === 'disk' ? 1 : label.includes('late') ? 0.02 : 0.3),
      ),
    );
    if (roll < 0.008 || (roll < 0.1 && phone.tabs.some((tab) => tab.signal.aborted))) {
      tally('kill');
      restart();
    } else if (roll < (phone.online ? 0.014 : 0.05)) phone.setOnline(!phone.online);
    else if (roll > 0.997 && !swept) {
      swept = true;
      tally('sweep');
      server.clock.advance(3 * dayMs);
      await sweepUnattached(server.context);
    } else if (roll > 0.985 && phone.online) {
      for (const item of await published()) phone.cache.set(item.id, item);
    } else if (roll > 0.93) phone.wait();
    else if (roll > 0.83 && !acting && !phone.tabs.some((tab) => tab.signal.aborted)) {
      const action = act()
        .catch((error) => (actionError ??= error))
        .finally(() => acting === action && (acting = undefined));
      acting = action;
    } else if (step) await phone.steps.take(step);
    await setImmediate();
  }

  phone.fateOf = () => 'arrives';
  phone.online = true;
  restart();
  await phone.rest();
  if (actionError) throw actionError;
  expect(phone.tabs[0]!.state, 'drafts left over').toEqual({ drafts: [], unreadable: 0 });

  const items = await published();
  expect([...wishes.keys()], 'an unsaved form was published').toEqual(
    expect.arrayContaining(items.map(({ id }) => id)),
  );
  expect((await server.ok('GET', '/me', { as: user })).catchCount).toBe(items.length);
  for (const [id, wanted] of wishes) {
    const item = items.find((one) => one.id === id);
    expect(
      wanted.map((one) => one?.notes),
      'the last wish wins',
    ).toContain(item?.notes);
    if (!item) continue;
    tally('published');
    const files = item.photoKeys.map((key) => phone.fileOfKey.get(key)!);
    // Only a photo that the angler took out in an edit, which the server then deleted, may fail to come back.
    const chosen = wanted.find((one) => one?.notes === item.notes)!.photos.map(fileOf);
    const due = chosen.filter((file) => files.includes(file) || !takenOut.has(file));
    if (due.length > 0) expect(files, 'photos, in order').toEqual(due);
    for (const key of item.photoKeys) await server.ok('GET', `/media/${key}?size=thumb`, { as: user });
  }
}
