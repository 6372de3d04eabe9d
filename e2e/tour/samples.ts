import { login, type SignedIn } from '@petri/contract/accounts';
import { listAnglerCatches } from '@petri/contract/catches';
import { listThreads } from '@petri/contract/forum';
import type { ApiClient } from '../../mobile/services/apiClient';
import { findWater } from '../users';
import type { TourScreen, Visitor } from './screens';

export interface Samples {
  sessions: Record<Visitor, SignedIn | null>;
  linkOf: (screen: TourScreen) => string;
}

export const linksTo =
  (ids: Record<string, string>): Samples['linkOf'] =>
  ({ link }) =>
    link.replace(/:(\w+)/g, (_, name) => ids[name]!);

export const findTourWater = async (api: ApiClient): Promise<string> =>
  (await findWater(api, 'Rhein bei Düsseldorf')).id;

/** Signs in to the demo's accounts, and finds what the tour's links point at. */
export async function findSamples(api: ApiClient): Promise<Samples> {
  const signIn = (role: Visitor) =>
    api(login, { body: { email: `${role}@sample.example`, password: 'petri-sample' } });
  const [newcomer, angler, pro, moderator] = await Promise.all([
    signIn('newcomer'),
    signIn('angler'),
    signIn('pro'),
    signIn('moderator'),
  ]);
  const catchOf = async ({ token, profile }: SignedIn) =>
    (await api(listAnglerCatches, { params: { id: profile.id }, query: {} }, { token })).items[0]!.id;
  const ids: Record<string, string> = {
    angler: pro.profile.id,
    club: angler.profile.clubId!,
    ownCatch: await catchOf(angler),
    otherCatch: await catchOf(pro),
    water: await findTourWater(api),
    thread: (await api(listThreads, { query: { category: 'predators' } })).items[0]!.id,
  };
  return {
    sessions: { guest: null, newcomer, angler, pro, moderator },
    linkOf: linksTo(ids),
  };
}
