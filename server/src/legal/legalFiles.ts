import { languages, type Language } from '@petri/contract/language';
import { legalPages, type LegalPage } from '@petri/contract/legal';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { errorCode, OperatorError } from '../platform/errors';

const mostBytes = 256 * 1024;

export interface LegalText {
  page: LegalPage;
  language: Language;
  text: string;
}

export const fileNameOf = (page: LegalPage, language: Language): string => `${page}.${language}.txt`;

/** Empty for a file that is not there. */
async function readText(file: string): Promise<string> {
  try {
    if ((await stat(file)).size > mostBytes) throw new Error(`It is larger than ${mostBytes / 1024} kB.`);
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
    return text.replaceAll('\r\n', '\n').trim();
  } catch (error) {
    if (errorCode(error) === 'ENOENT') return '';
    throw new OperatorError(`${file} cannot be read as UTF-8 text. ${(error as Error).message}`);
  }
}

export async function readLegalFiles(folder: string): Promise<LegalText[]> {
  const texts = await Promise.all(
    legalPages.flatMap((page) =>
      languages.map(async (language) => ({
        page,
        language,
        text: await readText(join(folder, fileNameOf(page, language))),
      })),
    ),
  );
  return texts.filter(({ text }) => text);
}
