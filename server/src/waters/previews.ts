import type { WaterPreview } from '@petri/contract/waters';
import { sql } from 'drizzle-orm';
import { idOrGuest, type Viewer } from '../accounts/sessions';
import { notBlocked } from '../moderation/notBlocked';
import type { Database } from '../platform/database/database';
import { listPlaceholder, literal, prepared } from '../platform/database/prepared';
import { knownSpecies } from './reading';
import { waters } from './tables';

const most = { catchesRead: 50, species: 3 };

/** Reads only a water's latest public catches, from an index, so a busy water costs no more than a quiet one. */
const readPreviews = prepared('water_previews', (db) =>
  db
    .select({
      id: waters.id,
      photoKey: sql<string | null>`(
        select photo.key from water_photos photo
        where photo.water_id = waters.id and photo.status = 'visible'
          and ${notBlocked(sql.placeholder('viewerId'), sql`photo.uploader_id`)}
        order by photo.created_at desc, photo.id desc limit 1)`,
      species: sql<string[]>`array(
        select species from (
          select species from catches
          where water_id = waters.id and visibility = 'public' and status = 'published'
          order by caught_at desc limit ${literal(most.catchesRead)}) latest
        where species = any(${sql.param(knownSpecies)}::text[])
        group by species order by count(*) desc, species limit ${literal(most.species)})`,
    })
    .from(waters)
    .where(sql`${waters.id} = any (${listPlaceholder('ids', 'uuid')})`),
);

export function previewsOf(db: Database, ids: string[], viewer: Viewer | null): Promise<WaterPreview[]> {
  return readPreviews(db, { ids, viewerId: idOrGuest(viewer) });
}
