import { expect, it } from 'vitest';
import { scratchFile } from '../../testing/scratchFiles';
import { readJsonRecords, recordLimits } from './json';
import { ImportReport } from './report';

async function countRecords(json: string) {
  let count = 0;
  const report = new ImportReport(() => undefined);
  for await (const { record } of readJsonRecords(scratchFile('a.json', json), ['features'], report))
    count += Number('name' in record);
  return count;
}

const recordOf = (characters: number) => `{"name":"See"${' '.repeat(characters)}}`;

it.each([
  ['a list', (records) => `[${records}]`],
  ['an object', (records) => `{"features":[${records}]}`],
])('limits the size and depth of each record in %s, and not the file', async (_, wrap) => {
  const large = recordOf(recordLimits.megabytes * 2 ** 20 * 0.6);
  expect(await countRecords(wrap([large, large]))).toBe(2);
  const huge = wrap([recordOf(0), recordOf(recordLimits.megabytes * 2 ** 20 * 1.2)]);
  await expect(countRecords(huge)).rejects.toThrow('Record 2 is larger than 16 MB');
  await expect(countRecords(wrap(`{"name":${'['.repeat(100_000)}`))).rejects.toThrow(/depth.*64/);
});
