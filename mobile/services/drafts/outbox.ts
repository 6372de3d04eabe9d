import type { Catch } from '@petri/contract/catches';
import type { AccountShelf } from './accountShelf';
import {
  contentOf,
  draftKind,
  draftVersion,
  filesOf,
  isSame,
  publishedPhotos,
  storedDraft,
  type DraftPhoto,
  type PublishedPhotos,
  type CatchContent,
  type Draft,
} from './draftFormat';
import { dropSavedForm } from './keptForms';
import { Refused } from './ports';

/** A catch as the angler had it on screen. */
export interface Basis {
  id: string;
  revision: number;
  content: CatchContent;
  published: CatchContent | null;
}

export function basisOf(item: Catch): Basis {
  const content = contentOf(item);
  return { id: item.id, revision: item.revision, content, published: content };
}

const rememberedPhotos = 50;

/** A record that held the whole name would keep the file from being deleted. */
const stemOf = (file: string): string => file.replace(/\.jpg$/, '');

function filesOfDraft(draft: Draft | null): string[] {
  return [...filesOf(draft?.content.photos), ...filesOf(draft?.published?.photos)];
}

/** Keeps the keys of photos that went up while the form was open. */
function withKnownKeys(content: CatchContent, stored: Draft | null): CatchContent {
  const photos = content.photos.map(
    (photo) => stored?.content.photos.find(({ file }) => file !== null && file === photo.file) ?? photo,
  );
  return { ...content, photos };
}

/** The drafts that wait for the server, and what the angler can do to them. */
export class Outbox {
  constructor(
    private readonly shelf: AccountShelf,
    private readonly now: () => number,
    private readonly onChange: (id: string, draft: Draft | null) => void,
  ) {}

  async list(): Promise<{ drafts: Draft[]; unreadable: number }> {
    const records = await this.shelf.readAll(draftKind, storedDraft);
    const drafts = records.filter((draft) => draft !== null).sort((a, b) => a.revision - b.revision);
    return { drafts, unreadable: records.length - drafts.length };
  }

  read(id: string): Promise<Draft | null> {
    return this.shelf.read(draftKind + id, storedDraft);
  }

  async update(id: string, change: (stored: Draft | null) => Draft | null): Promise<Draft | null> {
    const { before, after } = await this.shelf.update(draftKind + id, storedDraft, change);
    this.onChange(id, after);
    const kept = filesOfDraft(after);
    await this.shelf.release(filesOfDraft(before).filter((file) => !kept.includes(file)));
    return after;
  }

  /** Like `update`, for a change that may end the draft. */
  async conclude(id: string, change: (stored: Draft | null) => Draft | null): Promise<void> {
    // A kill during Save can leave the form behind, and only the draft shows that it was saved.
    await dropSavedForm(this.shelf, id);
    await this.update(id, change);
  }

  async save(basis: Basis, content: CatchContent): Promise<void> {
    await this.update(basis.id, (stored) => {
      if (stored?.action === 'delete') throw new Refused({ code: 'deleted', message: 'Catch deleted' });
      return this.next(basis, stored, 'publish', withKnownKeys(content, stored));
    });
  }

  /** Deletes a catch, whether it is a draft, published, or anywhere in between. */
  remove(basis: Basis): Promise<void> {
    return this.conclude(basis.id, (stored) =>
      stored && !stored.published && !stored.mayHaveArrived
        ? null
        : this.next(basis, stored, 'delete', stored?.content ?? basis.content),
    );
  }

  /** Takes back a waiting edit. If the server may have it, the earlier version is sent after it. */
  undoEdit(basis: Basis & { published: CatchContent }): Promise<void> {
    return this.conclude(basis.id, (stored) => {
      if (stored?.action === 'delete') return stored;
      const unsent = stored?.published && !stored.mayHaveArrived && isSame(stored.published, basis.published);
      if (unsent) return null;
      const restoring = this.next(basis, stored, 'publish', basis.published);
      return {
        ...restoring,
        published: basis.published,
        mayHaveArrived: true,
        discardedUpTo: restoring.revision - 1,
      };
    });
  }

  /**
   * A form opened before its draft was published knows the photos by file only. Uploading them again
   * would replace their keys, and discarding that edit could then not bring them back.
   */
  async notePublished(photos: DraftPhoto[]): Promise<void> {
    const added = photos.flatMap(({ file, key }) => (file && key ? [{ stem: stemOf(file), key }] : []));
    await this.shelf.update('published', publishedPhotos, (stored): PublishedPhotos => ({
      version: draftVersion,
      photos: [...added, ...(stored?.photos ?? [])].slice(0, rememberedPhotos),
    }));
  }

  async publishedKeyOf(file: string): Promise<string | undefined> {
    const stored = await this.shelf.read('published', publishedPhotos);
    return stored?.photos.find(({ stem }) => stem === stemOf(file))?.key;
  }

  /** Gives up a deletion that the server refused. */
  async dropRefusedDeletion(id: string): Promise<void> {
    await this.update(id, (stored) => (stored?.action === 'delete' && stored.refusal ? null : stored));
  }

  private next(basis: Basis, stored: Draft | null, action: Draft['action'], content: CatchContent): Draft {
    // A draft that was on screen and is gone from the store may have been published meanwhile.
    const wasDraft = basis.revision > 0 && !(basis.published && isSame(basis.published, basis.content));
    return {
      version: draftVersion,
      id: basis.id,
      action,
      // The clock orders edits from tabs and devices that have not seen each other's; the count covers a wrong clock.
      revision: Math.max(basis.revision + 1, (stored?.revision ?? 0) + 1, this.now()),
      content,
      published: stored ? stored.published : basis.published,
      mayHaveArrived: stored ? stored.mayHaveArrived : wasDraft,
      discardedUpTo: stored?.discardedUpTo ?? 0,
      refusal: null,
    };
  }
}
