import { getMe, type SignedIn } from '@petri/contract/accounts';
import { addClub, joinClub } from '@petri/contract/clubs';
import { randomUUID } from 'node:crypto';
import { runPetri } from '../server';
import { inDays } from '../time';
import { registerUser, type User } from '../users';
import { findTourWater, linksTo, type Samples } from './samples';

/** New accounts on a new server, where nobody has logged or written anything. */
export async function emptySamples(url: string, dataFolder: string): Promise<Samples> {
  const register = () => registerUser(url, 'Neu (Sample)');
  const [newcomer, angler, pro, moderator] = await Promise.all([
    register(),
    register(),
    register(),
    register(),
  ]);
  await runPetri(dataFolder, ['pro', 'grant', pro.email, '--until', inDays(365)]);
  await runPetri(dataFolder, ['moderator', 'add', moderator.email]);
  const club = await angler.api(addClub, { body: { name: 'Neuer Verein (Sample)', region: 'Hessen' } });
  await angler.api(joinClub, { params: { id: club.id } });

  const sessionOf = async ({ token, api }: User): Promise<SignedIn> => ({
    token,
    profile: await api(getMe, {}),
  });
  const missing = randomUUID();
  return {
    sessions: {
      guest: null,
      newcomer: await sessionOf(newcomer),
      angler: await sessionOf(angler),
      pro: await sessionOf(pro),
      moderator: await sessionOf(moderator),
    },
    linkOf: linksTo({
      angler: pro.id,
      club: club.id,
      water: await findTourWater(angler.api),
      ownCatch: missing,
      otherCatch: missing,
      thread: missing,
    }),
  };
}
