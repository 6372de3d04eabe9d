import { catchLimits } from '@petri/contract/catches';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormText } from '@/locales/catchForm';
import { errorText } from '@/services/api';
import { reportError } from '@/services/crashReports';
import { accountDrafts, keepPhoto } from '@/services/drafts/accountDrafts';
import type { FormSession } from '@/services/drafts/formSession';
import type { Capture } from '@/services/photos/capture';
import { choosePhotos, interruptedPhotos } from '@/services/photos/choosePhotos';
import type { PhotoChoice, PhotoSource } from '@/services/photos/photoTypes';
import { photoProblemText } from '@/services/photos/singlePhoto';

interface FormPhotos {
  add: (source: PhotoSource) => Promise<void>;
  /** How many chosen photos are still being compressed. */
  preparing: number;
  problems: string[];
}

/** Photos are compressed and stored when they are chosen, which leaves Save nothing slow to do. */
export function useFormPhotos(session: FormSession, onCapture: (found: Capture) => void): FormPhotos {
  const t = useFormText();
  const [preparing, setPreparing] = useState(0);
  const [problems, setProblems] = useState<string[]>([]);
  const tell = (problem: string): void => setProblems((told) => [...new Set([...told, problem])]);
  const room = (): number => catchLimits.photos.max - session.form.values.photos.length;

  function fail(error: unknown): void {
    const known = photoProblemText(error);
    if (!known) reportError(error);
    tell(known ?? errorText(error));
  }

  function take({ photos, source }: PhotoChoice): Promise<void> {
    const folder = accountDrafts().photos;
    setPreparing((count) => count + photos.length);
    return session.enqueue(async () => {
      for (const chosen of photos) {
        try {
          if (room() <= 0) {
            tell(t('tooManyPhotos'));
            continue;
          }
          const file = await keepPhoto(folder, await chosen.compress());
          await session.change({ photos: [...session.form.values.photos, { file, key: null }] });
          if (source === 'camera') continue;
          onCapture(await chosen.capture());
        } catch (error) {
          fail(error);
        } finally {
          setPreparing((count) => count - 1);
        }
      }
    });
  }

  async function add(source: PhotoSource): Promise<void> {
    setProblems([]);
    // Not awaited: browsers open a file dialog only in direct answer to a tap.
    void session.setPicking(true);
    try {
      const choice = await choosePhotos(source, Math.max(1, room() - preparing));
      if (choice.source !== source) tell(t('cameraDenied'));
      await take(choice);
    } catch (error) {
      fail(error);
    }
    await session.setPicking(false);
  }

  const resume = useEffectEvent(async () => {
    if (!session.form.picking) return;
    await interruptedPhotos().then((photos) => take({ photos, source: 'gallery' }), fail);
    await session.setPicking(false);
  });
  useEffect(() => void resume(), [session]);

  return { add, preparing, problems };
}
