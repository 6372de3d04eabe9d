import { photoMissingCode } from '@petri/contract/media';
import { and, eq, inArray, isNull, notInArray, or } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { invalidField } from '../platform/errors';
import { media } from './tables';

/** What a photo belongs to. */
export interface Attachment {
  purpose: NonNullable<typeof media.$inferSelect.purpose>;
  refId: string;
}

const attachedTo = ({ purpose, refId }: Attachment) =>
  and(eq(media.refId, refId), eq(media.purpose, purpose));

/** Makes `keys` the photos of one thing and deletes those it had before. They must be the owner's unused uploads. */
export async function attachPhotos(
  tx: Database,
  attachment: Attachment,
  ownerId: string,
  keys: string[],
  field = 'photoKeys',
): Promise<void> {
  const attached = await tx
    .update(media)
    .set({ purpose: attachment.purpose, refId: attachment.refId })
    .where(
      and(
        inArray(media.key, keys),
        eq(media.ownerId, ownerId),
        or(isNull(media.purpose), attachedTo(attachment)),
      ),
    )
    .returning({ key: media.key });
  if (attached.length < keys.length) {
    const wording = {
      en: 'A photo is not on the server. Upload it again.',
      de: 'Ein Foto liegt nicht auf dem Server. Lade es erneut hoch.',
    };
    throw invalidField(field, wording, photoMissingCode);
  }
  await tx.delete(media).where(and(attachedTo(attachment), notInArray(media.key, keys)));
}

/** Deletes the photos of one thing; a job then removes their files. */
export async function deletePhotos(tx: Database, attachment: Attachment): Promise<void> {
  await tx.delete(media).where(attachedTo(attachment));
}
