import { addClub, joinClub } from '@petri/contract/clubs';
import { randomUUID } from 'node:crypto';
import type { Demo, SampleAngler } from '../demo/demo';
import { postMessage } from './writing';

export async function addSampleClub(demo: Demo): Promise<void> {
  const { angler, pro, neighbour1, neighbour2, neighbour3 } = demo.anglers;

  async function found(name: string, region: string, members: SampleAngler[]): Promise<string> {
    const { id } = await demo.call(angler, addClub, { body: { name, region } });
    for (const member of members) await demo.call(member, joinClub, { params: { id } });
    return id;
  }
  const groupId = await found('Beispiel-Angelverein Rheinufer e. V.', 'NW', [
    angler,
    pro,
    neighbour1,
    neighbour2,
  ]);
  await found('Beispiel-Fischereiverein Seeblick e. V.', 'BY', [neighbour3]);

  const lines = [
    { from: neighbour1, text: 'Wer ist am Samstag beim Arbeitseinsatz dabei? Treffpunkt 8 Uhr am Steg.' },
    { from: pro, text: 'Bin dabei und bringe den Anhänger mit.' },
    {
      from: neighbour2,
      text: 'Gestern Abend an der Buhne.',
      photoKey: await demo.uploadPicture(neighbour2, 'pike'),
    },
    { from: angler, text: 'Petri! Worauf hat er gebissen?' },
    {
      from: neighbour2,
      text: `@${angler.displayName} Gummifisch, ganz langsam geführt.`,
      mentionIds: [angler.id],
    },
  ];
  for (const { from, ...line } of lines) {
    await postMessage(demo.context, from.id, { id: randomUUID(), groupId, mentionIds: [], ...line });
  }
}
