import { languages } from '@petri/contract/language';
import { getLegalPage, legalPages, listLegalPages } from '@petri/contract/legal';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { orNotFound } from '../platform/errors';
import { languageOf } from '../platform/http/router';
import { readSettings } from '../platform/settings';
import type { Subject } from '../platform/subject';
import { fileNameOf, readLegalFiles } from './legalFiles';

const legalSettings = z.object({
  LEGAL_DIR: z.string().refine(existsSync, 'there is no such folder').optional(),
});

export const legalSubject: Subject = {
  async routes(router, { env, settings, log }) {
    const folder = resolve(readSettings(legalSettings, env).LEGAL_DIR ?? join(settings.DATA_DIR, 'legal'));
    const texts = await readLegalFiles(folder);
    const pages = legalPages.filter((page) => texts.some((text) => text.page === page));

    // Not earlier, or every `petri` command would say it too.
    router.fastify.addHook('onListen', async () => {
      if (settings.PETRI_MODE === 'demo') return;
      for (const page of legalPages.filter((name) => !pages.includes(name))) {
        const names = languages.map((language) => fileNameOf(page, language)).join(' or ');
        log.warn(`The app links no ${page} page, because ${folder} (LEGAL_DIR) has no ${names}.`);
      }
    });

    router.handle(listLegalPages, () => ({ pages }));
    router.handle(getLegalPage, ({ params, request }) => {
      const versions = texts.filter(({ page }) => page === params.page);
      return orNotFound(versions.find(({ language }) => language === languageOf(request)) ?? versions[0]);
    });
  },
};
