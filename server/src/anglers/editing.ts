import type { editProfile } from '@petri/contract/anglers';
import { foldText } from '@petri/contract/folding';
import type { ParsedInput } from '@petri/contract/route';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { attachPhotos } from '../media/attachments';
import type { AppContext } from '../platform/context';
import { invalidField } from '../platform/errors';
import { townById } from '../towns/towns';

type Columns = Partial<typeof users.$inferInsert>;

function homeColumns(townId: number | null): Columns {
  if (townId === null) return { homeRegion: null, homeLat: null, homeLng: null };
  const town = townById(townId);
  if (!town)
    throw invalidField('homeTownId', {
      en: 'Choose a town from the list.',
      de: 'Wähle einen Ort aus der Liste.',
    });
  const homeRegion = town.name === town.state ? town.name : `${town.name}, ${town.state}`;
  return { homeRegion, homeLat: town.lat, homeLng: town.lng };
}

export async function changeProfile(
  { db }: AppContext,
  id: string,
  { displayName, avatarKey, homeTownId }: ParsedInput<typeof editProfile>['body'],
): Promise<void> {
  const changes: Columns = {
    ...(displayName !== undefined && {
      displayName,
      foldedName: foldText(displayName),
      profileResetReason: null,
    }),
    ...(avatarKey !== undefined && { avatarKey }),
    ...(homeTownId !== undefined && homeColumns(homeTownId)),
  };
  if (Object.keys(changes).length === 0) return;
  await db.transaction(async (tx) => {
    await tx.update(users).set(changes).where(eq(users.id, id));
    if (avatarKey !== undefined)
      await attachPhotos(tx, { purpose: 'avatar', refId: id }, id, avatarKey ? [avatarKey] : [], 'avatarKey');
  });
}
