import { openThread, replyToThread, type ForumCategory } from '@petri/contract/forum';
import type { Demo, SampleRole } from '../demo/demo';

type SamplePost = [author: SampleRole, text: string];

const threads: { category: ForumCategory; title: string; posts: [SamplePost, ...SamplePost[]] }[] = [
  {
    category: 'general',
    title: 'Beispiel: Was war euer schönster Tag am Wasser?',
    posts: [
      ['neighbour1', 'Meiner war ein Nebelmorgen ohne einen einzigen Biss, dafür mit Eisvogel auf der Rute.'],
      ['angler', 'Der erste Barsch meiner Tochter. Zwölf Zentimeter, und sie redet heute noch davon.'],
    ],
  },
  {
    category: 'predators',
    title: 'Beispiel: Zander bei trübem Wasser',
    posts: [
      ['angler', 'Nach dem Regen sieht man keine Handbreit weit. Welche Köderfarbe nehmt ihr dann?'],
      ['pro', 'Bei mir läuft Chartreuse am besten, langsam geführt und nah am Ufer.'],
      ['neighbour2', 'Ich nehme lieber einen größeren Schaufelschwanz. Die Farbe war mir bisher egal.'],
    ],
  },
  {
    category: 'coarse',
    title: 'Beispiel: Mais oder Wurm auf Schleie?',
    posts: [['neighbour3', 'Auf Mais beißen bei mir nur Rotaugen. Lohnt sich der Wechsel auf Wurm?']],
  },
  {
    category: 'beginners',
    title: 'Beispiel: Welche Rute für den Anfang?',
    posts: [
      ['newcomer', 'Prüfung bestanden! Ich möchte erst einmal nur eine Rute kaufen. Was ratet ihr mir?'],
      ['pro', 'Glückwunsch! Eine Spinnrute um 2,40 m mit 10 bis 40 g Wurfgewicht deckt vieles ab.'],
    ],
  },
];

export async function addSampleThreads(demo: Demo): Promise<void> {
  for (const { category, title, posts } of threads) {
    const [[opener, text], ...replies] = posts;
    const { id } = await demo.call(demo.anglers[opener], openThread, { body: { category, title, text } });
    for (const [author, reply] of replies)
      await demo.call(demo.anglers[author], replyToThread, { params: { id }, body: { text: reply } });
  }
}
