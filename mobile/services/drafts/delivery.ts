import type { CatchInput } from '@petri/contract/catches';
import { photoMissingCode } from '@petri/contract/media';
import { contentOf, type CatchContent, type Draft, type DraftPhoto } from './draftFormat';
import type { Outbox } from './outbox';
import { Refused, type CatchChange, type CatchServer } from './ports';

export interface DeliveryPorts {
  outbox: Outbox;
  server: CatchServer;
  announce(change: CatchChange): void;
}

export function factsOf({ water, position, photos, ...facts }: CatchContent): Omit<CatchInput, 'photoKeys'> {
  return { ...facts, waterId: water?.id ?? null, lat: position?.lat ?? null, lng: position?.lng ?? null };
}

function withPhotos(draft: Draft, photos: DraftPhoto[]): Draft {
  return { ...draft, content: { ...draft.content, photos } };
}

/** Changes the stored draft unless the angler has saved or discarded since `draft` was read. */
function updateSame(outbox: Outbox, draft: Draft, change: (stored: Draft) => Draft): Promise<Draft | null> {
  return outbox.update(draft.id, (stored) => (stored?.revision === draft.revision ? change(stored) : stored));
}

async function uploadPhoto({ outbox, server }: DeliveryPorts, id: string, file: string): Promise<void> {
  const publishedKey = await outbox.publishedKeyOf(file);
  const sent = publishedKey ? { file: null, key: publishedKey } : { file, key: await server.upload(file) };
  await outbox.update(
    id,
    (stored) =>
      stored &&
      withPhotos(
        stored,
        stored.content.photos.map((photo) => (photo.file === file ? sent : photo)),
      ),
  );
}

async function publish({ outbox, server, announce }: DeliveryPorts, draft: Draft): Promise<void> {
  // Stored before the request leaves, so that a discard after a kill still knows to delete.
  const current = await updateSame(outbox, draft, (stored) => ({ ...stored, mayHaveArrived: true }));
  if (current?.revision !== draft.revision) return;

  const photoKeys = draft.content.photos.flatMap((photo) => photo.key ?? []);
  const input = { ...factsOf(draft.content), photoKeys, revision: draft.revision };
  const item = await server.save(draft.id, input).catch(async (error: unknown) => {
    if (error instanceof Refused && !draft.mayHaveArrived) {
      await updateSame(outbox, draft, (stored) => ({ ...stored, mayHaveArrived: false }));
    }
    throw error;
  });

  announce({ type: 'published', item });
  await outbox.notePublished(draft.content.photos);
  await outbox.conclude(draft.id, (stored) => {
    if (!stored || stored.revision === draft.revision) return null;
    if (draft.revision <= stored.discardedUpTo) return stored;
    return { ...stored, published: contentOf(item), mayHaveArrived: false };
  });
}

async function remove({ outbox, server, announce }: DeliveryPorts, id: string): Promise<void> {
  await server.remove(id);
  announce({ type: 'deleted', id });
  await outbox.conclude(id, () => null);
}

/** The server has lost a photo: files go up again, and photos that another edit removed stay removed. */
async function forgetLostKeys({ outbox, server }: DeliveryPorts, draft: Draft): Promise<void> {
  const { photos } = draft.content;
  const held =
    draft.published || photos.some((photo) => !photo.file) ? (await server.read(draft.id)).photoKeys : [];
  const left = photos.flatMap(({ file, key }): DraftPhoto[] => {
    if (key && held.includes(key)) return [{ file, key }];
    return file ? [{ file, key: null }] : [];
  });
  const mended = left.length > 0 ? left : held.map((key) => ({ file: null, key }));
  await updateSame(outbox, draft, (stored) => withPhotos(stored, mended));
}

/**
 * One attempt at a draft. It is read anew before each request, so an edit or discard counts at once.
 * Throws when another attempt could help. Gives a refusal that it stored.
 */
export async function deliver(ports: DeliveryPorts, id: string): Promise<Refused | null> {
  let mendedRevision: number | undefined;
  for (;;) {
    const draft = await ports.outbox.read(id);
    if (!draft || draft.refusal) return null;
    const file = draft.content.photos.find((photo) => !photo.key)?.file;
    try {
      if (draft.action === 'delete') await remove(ports, id);
      else if (file) await uploadPhoto(ports, id, file);
      else {
        await publish(ports, draft).catch(async (error: unknown) => {
          if (!(error instanceof Refused) || error.refusal.code !== photoMissingCode) throw error;
          if (mendedRevision === draft.revision) throw new Error('A photo was lost twice', { cause: error });
          mendedRevision = draft.revision;
          await forgetLostKeys(ports, draft);
        });
      }
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      const { refusal } = error;
      const stored = await updateSame(ports.outbox, draft, (same) => ({ ...same, refusal }));
      if (stored?.refusal) return error;
    }
  }
}
