import { sendFeedback } from '@petri/contract/feedback';
import { banAngler, blockAngler, createReport, hideContent, listBans } from '@petri/contract/moderation';
import { addComment } from '@petri/contract/social';
import { inDays } from '../time';
import { clientFor, publishCatch, registerUser } from '../users';
import type { Samples } from './samples';

/** Fills the lists that the demo leaves empty: hidden content, bans, feedback and blocks. */
export async function stirTrouble(url: string, { sessions }: Samples): Promise<void> {
  const angler = clientFor(url, sessions.angler!.token);
  const moderator = clientFor(url, sessions.moderator!.token);
  if ((await moderator(listBans, { query: {} })).items.length > 0) return;

  const advertiser = await registerUser(url, 'Ruten-Restposten (Sample)');
  const { id } = await publishCatch(advertiser);
  const text = 'Ruten und Rollen zum halben Preis, nur heute und nur bei mir! Schreibt mir eure Adresse.';
  const comment = await advertiser.api(addComment, { params: { id }, body: { text } });
  const reason = 'Werbung, die nichts mit dem Fang zu tun hat';
  const ofCatch = { targetType: 'catch', targetId: id, reason } as const;
  await angler(createReport, { body: { targetType: 'comment', targetId: comment.id, reason } });
  await angler(createReport, { body: ofCatch });
  await moderator(hideContent, { body: ofCatch });

  const params = { id: advertiser.id };
  await moderator(banAngler, { params, body: { until: inDays(30), reason } });
  await angler(blockAngler, { params });
  await angler(sendFeedback, {
    body: { text: 'Unser Vereinsteich fehlt auf der Karte. Könnt ihr ihn eintragen?', device: 'Sample' },
  });
}
