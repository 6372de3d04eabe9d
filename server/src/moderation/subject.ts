import { createReport } from '@petri/contract/moderation';
import { and, eq, ne } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { userIdByEmail } from '../accounts/userByEmail';
import { catches } from '../catches/tables';
import type { Command, Subject } from '../platform/subject';
import { banRoutes } from './bans';
import { blockingRoutes } from './blocking';
import { decisionRoutes } from './decisions';
import { reportingRoutes } from './reporting';
import { reports } from './tables';

function roleCommand(name: string, description: string, role: typeof users.$inferSelect.role): Command {
  return {
    name,
    description,
    arguments: '<email>',
    async run({ db }, { args: [email], print }) {
      const id = await userIdByEmail(db, email);
      await db.update(users).set({ role }).where(eq(users.id, id));
      print(`${email} now has the role ${role}.`);
    },
  };
}

export const moderationSubject: Subject = {
  routes(router, context) {
    reportingRoutes(router, context);
    blockingRoutes(router, context);
    decisionRoutes(router, context);
    banRoutes(router, context);
  },
  commands: [
    roleCommand('moderator add', 'Make an account a moderator', 'moderator'),
    roleCommand('moderator remove', 'Make a moderator an angler again', 'angler'),
  ],
  photoAccess: async ({ db }, { refId }, viewer) =>
    viewer?.role === 'moderator' &&
    (await db.$count(reports, and(eq(reports.targetId, refId), ne(reports.state, 'dismissed')))) > 0,
  async demo({ context: { db }, anglers, call }) {
    await db.update(users).set({ role: 'moderator' }).where(eq(users.id, anglers.moderator.id));
    const [sample] = await db
      .select({ id: catches.id })
      .from(catches)
      .where(and(eq(catches.ownerId, anglers.neighbour2.id), eq(catches.visibility, 'public')))
      .limit(1);
    if (!sample) return;
    const reason = 'Beispielmeldung: Das Foto passt nicht zum Fang.';
    await call(anglers.neighbour1, createReport, {
      body: { targetType: 'catch', targetId: sample.id, reason },
    });
  },
};
