import {
  addWaterPhoto,
  deleteWaterPhoto,
  listWaterPhotos,
  mostPicturesEach,
} from '@petri/contract/waterPage';
import { and, desc, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { idOrGuest } from '../accounts/sessions';
import type { PhotoAccess } from '../media/access';
import { attachPhotos, deletePhotos } from '../media/attachments';
import type { AppContext } from '../platform/context';
import { beyond, readPage } from '../platform/database/paging';
import { prepared } from '../platform/database/prepared';
import { ApiError, orNotFound } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { shownToViewer, toContribution } from './contributions';
import { waterById } from './reading';
import { waterPhotos } from './tables';

const isShown = shownToViewer(waterPhotos.uploaderId, waterPhotos.status);

const readShown = prepared('shown_picture', (db) =>
  db
    .select({ id: waterPhotos.id })
    .from(waterPhotos)
    .where(and(eq(waterPhotos.id, sql.placeholder('id')), isShown)),
);

const readAtWater = prepared('pictures_of_water', (db) =>
  db
    .select()
    .from(waterPhotos)
    .where(
      and(
        eq(waterPhotos.waterId, sql.placeholder('waterId')),
        isShown,
        beyond(waterPhotos.createdAt, waterPhotos.id, 'newest'),
      ),
    )
    .orderBy(desc(waterPhotos.createdAt), desc(waterPhotos.id))
    .limit(sql.placeholder('limit')),
);

export const maySeePicture: PhotoAccess = async ({ db }, { purpose, refId }, viewer) =>
  purpose === 'water' && (await readShown(db, { id: refId, viewerId: idOrGuest(viewer) })).length > 0;

export function pictureRoutes(router: Router, context: AppContext): void {
  const { db } = context;

  router.handle(listWaterPhotos, ({ params, query, viewer }) =>
    readPage(query, 'createdAt', async (place) =>
      (await readAtWater(db, { ...place, waterId: params.id, viewerId: idOrGuest(viewer) })).map(
        toContribution,
      ),
    ),
  );

  router.handle(addWaterPhoto, ({ params, body: { key }, viewer }) =>
    db.transaction(async (tx) => {
      const { id: waterId } = await waterById(tx, params.id);
      const own = await tx
        .select()
        .from(waterPhotos)
        .where(and(eq(waterPhotos.uploaderId, viewer.id), eq(waterPhotos.waterId, waterId)));
      const resent = own.find((picture) => picture.key === key);
      if (resent) return toContribution(resent);
      if (own.length >= mostPicturesEach) {
        throw new ApiError(409, 'too_many_pictures', {
          en: `You can add ${mostPicturesEach} pictures to a water. Delete one first.`,
          de: `Du kannst ${mostPicturesEach} Bilder je Gewässer hinzufügen. Lösche zuerst eines.`,
        });
      }
      const id = randomUUID();
      await attachPhotos(tx, { purpose: 'water', refId: id }, viewer.id, [key], 'key');
      const [added] = await tx
        .insert(waterPhotos)
        .values({ id, waterId, uploaderId: viewer.id, key, createdAt: context.now() })
        .returning();
      return toContribution(orNotFound(added));
    }),
  );

  router.handle(deleteWaterPhoto, ({ params, viewer }) =>
    db.transaction(async (tx) => {
      const [deleted] = await tx
        .delete(waterPhotos)
        .where(and(eq(waterPhotos.id, params.id), eq(waterPhotos.uploaderId, viewer.id)))
        .returning({ id: waterPhotos.id });
      await deletePhotos(tx, { purpose: 'water', refId: orNotFound(deleted).id });
    }),
  );
}
