import { addWaterPhoto, saveReview } from '@petri/contract/waterPage';
import { saveWater } from '@petri/contract/waters';
import type { Demo } from '../demo/demo';

const opinions = [
  { stars: 5, text: 'Beispiel: Früh am Morgen hat man das Ufer für sich, und die Barsche beißen gut.' },
  { stars: 4, text: 'Beispiel: Gut zu erreichen. Am Wochenende wird es an den guten Stellen eng.' },
  { stars: 3, text: 'Beispiel: Viele Hänger, also nimm genug Vorfächer mit.' },
  { stars: 5, text: 'Beispiel: Im Herbst mein liebstes Gewässer.' },
];

export async function addWaterSamples({ anglers, waterIds, call, uploadPicture }: Demo): Promise<void> {
  const reviewers = [anglers.neighbour1, anglers.neighbour2, anglers.neighbour3];
  for (const [place, id] of waterIds.slice(0, 4).entries()) {
    const params = { id };
    for (const angler of [anglers.pro, anglers.angler]) await call(angler, saveWater, { params });
    for (const [turn, reviewer] of reviewers.entries()) {
      const body = opinions[place + turn];
      if (body) await call(reviewer, saveReview, { params, body });
    }
    const key = await uploadPicture(anglers.neighbour1);
    await call(anglers.neighbour1, addWaterPhoto, { params, body: { key } });
  }
}
