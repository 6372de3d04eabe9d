import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scratchFile } from '../../testing/scratchFiles';
import { readCsv } from './csv';
import { ImportReport } from './report';
import { readTime } from './times';

async function read(content: string | Buffer) {
  const report = new ImportReport();
  const columns = { required: ['name', 'at'], optional: ['levelCm'], aliases: { at: ['Zeit'] } } as const;
  const rows = [];
  for await (const row of readCsv(scratchFile('rows.csv', content), columns, report, (fields) => [
    fields.text('name'),
    fields.time('at').toISOString(),
    fields.optionalNumber('levelCm', { min: -500, max: 5000 }),
  ])) {
    rows.push(row);
  }
  return { rows, printed: report.describe('rows.csv') };
}

describe('readCsv', () => {
  it.each<[string, string | Buffer]>([
    ['a clean file', 'name,at,levelCm\nKöln,2026-05-31T12:00:00Z,1234.5\n'],
    ['German Excel', '\uFEFFName;Zeit;Level CM\r\nKöln;31.05.2026 14:00;1.234,5\r\n;;\r\n'],
    ['titles', 'sep=;\nPegel, Stand Mai\n\nname;at;levelCm\n\nKöln;31.5.26 14:00;1234,5'],
    ['other order', 'note, LEVEL_CM, at, name,\rx, "1,234.5", 5/31/2026 2:00 PM, " Köln ",\r'],
    ['Unicode text', Buffer.from('\uFEFFname\tat\tlevelCm\r\nKöln\t31 May 2026 14:00\t1 234,5', 'utf16le')],
  ])('reads %s', async (_, content) => {
    expect((await read(content)).rows).toEqual([['Köln', '2026-05-31T12:00:00.000Z', 1234.5]]);
  });

  it('takes a short last row that ends in a line break', async () => {
    expect((await read('name,at,levelCm\r\nA,2026-01-01,1\r\nB,2026-01-01\r\n')).rows).toHaveLength(2);
  });

  it('skips bad rows with line and value, and keeps the others', async () => {
    const { rows, printed } = await read(
      'name,at,levelCm\nA,2026-01-01,hoch\nB,2026-01-01,3,5\nC,2026-10-25 02:30,1\n,2026-01-01,1\nE,2026-01-01,\n',
    );
    expect(rows).toEqual([['E', '2025-12-31T23:00:00.000Z', null]]);
    expect(printed).toContain('4 skipped');
    expect(printed).toContain('levelCm is not a number (line 2 "hoch")');
    expect(printed).toContain('more cells than headings (line 3');
    expect(printed).toContain('clock change');
  });

  it.each<[string | Buffer, RegExp]>([
    ['name;at;levelCm\nA;2026-01-01;1.234', /line 2: levelCm "1.234" can mean 1.234 or 1234/],
    ['name,at\nA,01/02/2026', /line 2: at "01\/02\/2026" can start with the day or the month/],
    ['name,when\nA,2026-01-01', /No column at/],
    ['name,at,Name\nA,2026-01-01,B', /Two columns/],
    ['name,at\n"A,2026-01-01', /Quote Not Closed/],
    [Buffer.from('name,at\nKöln,2026-01-01', 'latin1'), /line 2: .* is not UTF-8/],
    ['name,at,levelCm\nA,2026-01-01,1\nB,2026-01-0', /line 3: the file is cut off/],
    ['', /empty/],
  ])('refuses %j with the cause', async (content, cause) => {
    await expect(read(content)).rejects.toThrow(cause);
  });
});

describe('readTime', () => {
  it('reads what a German clock showed as that instant, or says that the clocks changed', () => {
    const clock = new Intl.DateTimeFormat('de-DE', {
      timeZone: 'Europe/Berlin',
      dateStyle: 'medium',
      timeStyle: 'medium',
    });
    fc.assert(
      fc.property(fc.integer({ min: 9e8, max: 2e9 }), (seconds) => {
        const instant = new Date(seconds * 1000);
        const shown = clock.format(instant);
        expect(readTime(instant.toISOString())).toEqual(instant);
        if (readTime(shown) === 'clock change') expect(shown).toMatch(/\.10\.\d+, 02:/);
        else expect(readTime(shown)).toEqual(instant);
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  it.each(['30.02.2026', '2026-01-01 25:00', '46023.5', 'gestern'])('does not read %s', (text) => {
    expect(readTime(text)).toBe('unreadable');
  });

  it('knows the hour that spring leaves out', () => {
    expect(readTime('29.03.2026 02:30')).toBe('clock change');
    expect(readTime('29.03.2026 02:30 MEZ')).toEqual(new Date('2026-03-29T01:30:00Z'));
  });
});
