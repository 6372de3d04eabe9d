import { editProfile } from '@petri/contract/anglers';
import type { Demo, SampleRole } from '../demo/demo';
import { searchTowns } from '../towns/towns';

const homes: [SampleRole, string][] = [
  ['angler', 'Düsseldorf'],
  ['pro', 'Köln'],
  ['neighbour1', 'Neuss'],
  ['neighbour2', 'Duisburg'],
  ['neighbour3', 'Dresden'],
];

export async function addSampleHomes({ anglers, call }: Demo): Promise<void> {
  for (const [role, town] of homes) {
    await call(anglers[role], editProfile, { body: { homeTownId: searchTowns(town, 1)[0]?.id } });
  }
}
