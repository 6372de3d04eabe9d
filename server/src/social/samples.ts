import { followAngler } from '@petri/contract/anglers';
import { addComment, getFeed, likeCatch } from '@petri/contract/social';
import type { Demo } from '../demo/demo';

const remarks = [
  'Petri Heil! Schöner Fisch.',
  'Stark! Wie tief hast du gefischt?',
  'Da muss ich auch mal wieder hin.',
  'Dickes Petri, bei mir ging an dem Tag gar nichts.',
];

/** Everyone but the newcomer follows the others and reacts to their latest catches. */
export async function addSampleReactions(demo: Demo): Promise<void> {
  const regulars = Object.values(demo.anglers).filter((angler) => angler !== demo.anglers.newcomer);
  for (const angler of regulars) {
    for (const { id } of regulars.filter((other) => other !== angler))
      await demo.call(angler, followAngler, { params: { id } });
    for (const { id } of (await demo.call(angler, getFeed, { query: { limit: 8 } })).items) {
      if (demo.random() < 0.6) await demo.call(angler, likeCatch, { params: { id } });
      const text = demo.random() < 0.25 && remarks[Math.floor(demo.random() * remarks.length)];
      if (text) await demo.call(angler, addComment, { params: { id }, body: { text } });
    }
  }
}
