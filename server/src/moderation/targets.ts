import type { Language } from '@petri/contract/language';
import type { ModerationCase, Target, TargetType } from '@petri/contract/moderation';
import { termLabel, type VocabularyKind } from '@petri/contract/vocabulary';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../accounts/sessions';
import { catchVisibleTo } from '../catches/visibility';
import { chatMessages } from '../chat/tables';
import type { Database } from '../platform/database/database';
import { reloadChatsWith } from './outdatedChats';

type Content = NonNullable<ModerationCase['content']>;

/** How one kind of content is read, in terms of its table's columns. */
interface Kind {
  table: string;
  authorId: SQL;
  text: SQL;
  /** Pairs of vocabulary and key, whose labels go before the text. */
  terms?: SQL;
  photoKeys?: SQL;
  threadId?: SQL;
  /** Who may see it, apart from its status. Without one, everybody. */
  seenBy?(viewer: Viewer): SQL;
  /** What must follow a change of status, beyond the counters that triggers keep. */
  afterChange?(tx: Database, id: string): Promise<unknown>;
}

const writing = { authorId: sql`author_id`, text: sql`text` };
const photoIn = (column: SQL): SQL => sql`array_remove(array[${column}], null)`;

const kinds: Record<TargetType, Kind> = {
  catch: {
    table: 'catches',
    authorId: sql`owner_id`,
    text: sql`coalesce(notes, '')`,
    terms: sql`array[['species', species], ['method', method], ['bait', bait]]`,
    photoKeys: sql`photo_keys`,
    seenBy: (viewer) => catchVisibleTo(viewer.id),
  },
  comment: {
    ...writing,
    table: 'comments',
    seenBy: (viewer) =>
      sql`exists (select from catches where catches.id = comments.catch_id and ${catchVisibleTo(viewer.id)})`,
  },
  review: { ...writing, table: 'reviews', text: sql`concat_ws(' ', repeat('★', stars), text)` },
  waterPhoto: {
    table: 'water_photos',
    authorId: sql`uploader_id`,
    text: sql`''`,
    photoKeys: photoIn(sql`key`),
  },
  post: {
    ...writing,
    table: 'forum_posts',
    text: sql`concat_ws(' · ', (select title from forum_threads where forum_threads.id = forum_posts.id), text)`,
    threadId: sql`thread_id`,
    // A hidden reply must not keep its thread at the top.
    afterChange: (tx, id) =>
      tx.execute(sql`
        update forum_threads thread set last_post_at = coalesce(
          (select max(created_at) from forum_posts where thread_id = thread.id and status = 'visible'), created_at)
        where id = (select thread_id from forum_posts where id = ${id})`),
  },
  message: {
    table: 'chat_messages',
    authorId: sql`sender_id`,
    text: sql`coalesce(text, '')`,
    photoKeys: photoIn(sql`photo_key`),
    seenBy: (viewer) => sql`club_id = ${viewer.clubId}`,
    afterChange: (tx, id) => reloadChatsWith(tx, eq(chatMessages.id, id)),
  },
  profile: {
    table: 'users',
    authorId: sql`id`,
    text: sql`display_name`,
    photoKeys: photoIn(sql`avatar_key`),
  },
};

const statusOf = (type: TargetType): SQL => (type === 'profile' ? sql`'visible'` : sql`status`);
const reasonOf = (type: TargetType): SQL =>
  type === 'profile' ? sql`profile_reset_reason` : sql`hidden_reason`;

/** Locks the row, so that simultaneous reports are counted one after the other. */
export async function lockVisible(
  tx: Database,
  { targetType, targetId }: Target,
  viewer: Viewer,
): Promise<{ authorId: string | null } | undefined> {
  const kind = kinds[targetType];
  const { rows } = await tx.execute<{ authorId: string | null }>(sql`
    select ${kind.authorId} as "authorId" from ${sql.identifier(kind.table)}
    where id = ${targetId} and ${statusOf(targetType)} <> 'hidden' and ${kind.seenBy?.(viewer) ?? sql`true`}
    for no key update`);
  return rows[0];
}

type StoredContent = Content & { id: string; terms: [VocabularyKind, string | null][] };

async function readOfType(db: Database, type: TargetType, ids: string[]): Promise<StoredContent[]> {
  const kind = kinds[type];
  const threadId = kind.threadId ?? sql`null::uuid`;
  const { rows } = await db.execute<StoredContent>(sql`
    select id, ${kind.text} as text, ${kind.photoKeys ?? sql`'{}'::text[]`} as "photoKeys",
      ${kind.terms ?? sql`'{}'::text[]`} as terms,
      ${statusOf(type)} as status, ${reasonOf(type)} as "hiddenReason", ${threadId} as "threadId",
      exists (select from forum_threads where id = ${threadId} and status = 'locked') as "threadLocked",
      (select json_build_object('id', writer_id, 'displayName', name, 'avatarKey', avatar, 'bannedUntil', ban)
       from (select id, display_name, avatar_key, banned_until from users) as writers (writer_id, name, avatar, ban)
       where writer_id = ${kind.authorId}) as author
    from ${sql.identifier(kind.table)} where id = any (${sql.param(ids)}::uuid[])`);
  return rows;
}

/** Adds what each target holds, or null where it was deleted, in one query a type. */
export async function withContent<Item extends Target>(
  db: Database,
  targets: Item[],
  language: Language,
): Promise<(Item & { content: Content | null })[]> {
  const contents = new Map<string, Content>();
  for (const type of new Set(targets.map(({ targetType }) => targetType))) {
    const ids = targets.flatMap(({ targetType, targetId }) => (targetType === type ? targetId : []));
    for (const { id, terms, text, ...content } of await readOfType(db, type, ids)) {
      const labels = terms.map(([vocabulary, key]) => key && termLabel(vocabulary, key, language));
      contents.set(type + id, { ...content, text: [...labels, text].filter(Boolean).join(' · ') });
    }
  }
  return targets.map((item) => ({ ...item, content: contents.get(item.targetType + item.targetId) ?? null }));
}

/** Hidden without a reason means that a review is pending. Profiles have no status. */
export async function setHidden(
  tx: Database,
  { targetType, targetId }: Target,
  hidden: boolean,
  reason: string | null = null,
): Promise<void> {
  if (targetType === 'profile') return;
  const shown = targetType === 'catch' ? 'published' : 'visible';
  await tx.execute(sql`
    update ${sql.identifier(kinds[targetType].table)}
    set status = ${hidden ? 'hidden' : shown}, hidden_reason = ${reason} where id = ${targetId}`);
  await kinds[targetType].afterChange?.(tx, targetId);
}
