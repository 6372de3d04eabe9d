import type { ClubInput, Club } from '@petri/contract/clubs';
import type { Page, PageQuery } from '@petri/contract/fields';
import { and, desc, eq, like, or, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../platform/database/database';
import { rankedPage } from '../platform/database/paging';
import { orNotFound } from '../platform/errors';
import { regionName } from '../towns/states';
import { clubKey } from './clubKey';
import { clubs } from './tables';

const mostSearchWords = 8;

const clubColumns = {
  id: clubs.id,
  name: clubs.name,
  region: clubs.region,
  chatGroupId: clubs.id,
  memberCount: clubs.memberCount,
};

/** Every word must be part of the name, or be the region. */
export function findClubs(db: Database, typed: string, paging: PageQuery): Promise<Page<Club>> {
  const inName = (words: string) => like(clubs.folded, `%${clubKey(words)}%`);
  const inRegion = (words: string) => eq(clubs.region, regionName(words));
  const words = typed.split(/\s+/, mostSearchWords);
  return rankedPage(paging, (offset, limit) =>
    db
      .select(clubColumns)
      .from(clubs)
      .where(
        or(inName(typed), inRegion(typed), and(...words.map((word) => or(inName(word), inRegion(word))))),
      )
      .orderBy(desc(clubs.memberCount), clubs.folded, clubs.id)
      .limit(limit)
      .offset(offset),
  );
}

export async function clubById(db: Database, id: string): Promise<Club> {
  return orNotFound((await db.select(clubColumns).from(clubs).where(eq(clubs.id, id)))[0]);
}

/** Adds the club unless another spelling of it exists in that region. */
export async function ensureClub(db: Database, input: ClubInput): Promise<{ club: Club; isNew: boolean }> {
  const folded = clubKey(input.name);
  const region = regionName(input.region);
  const sameClub = and(eq(clubs.folded, folded), sql`lower(${clubs.region}) = lower(${region})`);
  const findKnown = (): Promise<Club[]> => db.select(clubColumns).from(clubs).where(sameClub).limit(1);
  const [known] = await findKnown();
  if (known) return { club: known, isNew: false };
  const [added] = await db
    .insert(clubs)
    .values({ name: input.name.replace(/\s+/g, ' '), region, folded })
    .onConflictDoNothing()
    .returning(clubColumns);
  return { club: added ?? onlyRow(await findKnown()), isNew: added !== undefined };
}
