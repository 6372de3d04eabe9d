import { expect, onTestFinished, test } from 'vitest';
import { scratchFile, scratchFolder } from '../../testing/scratchFiles';
import { startTestApp } from '../../testing/testApp';
import { readLegalFiles } from './legalFiles';

test('guests read the pages that the operator has, and the log names those that are missing', async () => {
  const folder = scratchFolder();
  scratchFile('imprint.de.txt', '\uFEFFBeispiel <b>e. V.</b>\r\nKöln\r\n', folder);
  scratchFile('privacy.de.txt', 'Datenschutz', folder);
  scratchFile('privacy.en.txt', 'Privacy', folder);
  scratchFile('terms.en.txt', ' \n', folder);
  const app = await startTestApp({ LEGAL_DIR: folder });
  onTestFinished(app.close);
  const read = (page: string, language: string) =>
    app.request('GET', `/legal/${page}`, { headers: { 'accept-language': language } });

  expect(await app.ok('GET', '/legal')).toEqual({ pages: ['imprint', 'privacy'] });
  expect((await read('privacy', 'de')).body).toEqual({ text: 'Datenschutz', language: 'de' });
  expect((await read('privacy', 'en')).body).toEqual({ text: 'Privacy', language: 'en' });
  expect((await read('imprint', 'en')).body).toEqual({ text: 'Beispiel <b>e. V.</b>\nKöln', language: 'de' });
  expect((await read('terms', 'en')).status).toBe(404);
  expect((await read('..%2Fsecret', 'en')).status).toBe(400);

  const warnings = () => app.logLines.filter((line) => line.includes('LEGAL_DIR'));
  expect(warnings()).toEqual([]);
  await app.listen();
  await expect.poll(warnings).toEqual([expect.stringContaining('terms.de.txt or terms.en.txt')]);
});

test.each([
  ['in another encoding', Buffer.from('Köln', 'latin1')],
  ['that is too large', 'x'.repeat(300_000)],
])('a file %s is refused by its name', async (_fault, content) => {
  const folder = scratchFolder();
  scratchFile('terms.de.txt', content, folder);
  await expect(readLegalFiles(folder)).rejects.toThrow('terms.de.txt');
});
